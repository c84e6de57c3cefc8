import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { Notice } from '@/components/notice';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';

import { ImportCard } from './import-card';
import { getStatementImportsQuery } from './queries';
import { ReviewScreen } from './review-screen';
import { useStatementPreview } from './use-statement-preview';

type StatementImport = Schemas['StatementImport'];

const GUIDE_ROWS = [
  { key: 'export', icon: 'download-outline' },
  { key: 'banks', icon: 'business-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** After the first import only the first step is repeated, so that the imports stay in view. */
function ImportGuide({ hasImports }: { hasImports: boolean }) {
  const { t } = useTranslation();
  const rows = hasImports ? GUIDE_ROWS.slice(0, 1) : GUIDE_ROWS;
  return (
    <RowGroup>
      {rows.map(({ key, icon }) => (
        <Row
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`statements.guide.${key}.title`)}
          subtitle={t(`statements.guide.${key}.message`)}
        />
      ))}
    </RowGroup>
  );
}

export function StatementsScreen() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const showToast = useToast();
  const query = useInfiniteQuery(getStatementImportsQuery(useClassScope()));
  const { preview, pickStatement, clearPreview, isLoading, errorMessage } = useStatementPreview();
  const [importToUndo, setImportToUndo] = useState<StatementImport>();
  const isAllowed = !isNotFound(query.error);
  const imports = query.data?.pages.flatMap((page) => page.results) ?? [];
  const hasImports = imports.length > 0;

  async function undoImport({ id }: StatementImport, reason: string) {
    await write('post', '/classes/{classId}/statements/{statementId}/undo', {
      ids: { statementId: id },
      body: { reason },
    });
    showToast(t('statements.undo.done'));
  }

  if (preview) return <ReviewScreen preview={preview} onClose={clearPreview} />;
  return (
    <Screen title={t('statements.title')}>
      <QueryList
        query={query}
        items={imports}
        getKey={({ id }) => id}
        renderItem={(item) => (
          <ImportCard statementImport={item} onUndo={() => setImportToUndo(item)} />
        )}
        header={
          isAllowed && (
            <>
              <ImportGuide hasImports={hasImports} />
              {hasImports && <Section title={t('statements.history')} />}
            </>
          )
        }
        empty={{
          icon: 'document-text-outline',
          title: t('statements.emptyTitle'),
          message: t('statements.emptyMessage'),
        }}
      />
      {isAllowed && (
        <Footer>
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            icon="folder-open-outline"
            label={t('statements.pickFile')}
            isBusy={isLoading}
            onPress={pickStatement}
          />
        </Footer>
      )}
      {importToUndo && (
        <ReasonSheet
          title={t('statements.undo.title')}
          message={t('statements.undo.message', {
            amount: formatAmount(importToUndo.bookedAmount),
          })}
          placeholder={t('statements.undo.placeholder')}
          submitLabel={t('statements.undo.action')}
          save={(reason) => undoImport(importToUndo, reason)}
          onClose={() => setImportToUndo(undefined)}
        />
      )}
    </Screen>
  );
}
