import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { listUnique } from '@/lib/collections';
import { getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface ImportCardProps {
  statementImport: Schemas['StatementImport'];
  onUndo: () => void;
}

export function ImportCard({ statementImport, onUndo }: ImportCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { bookedCount, linkedCount, firstDate, lastDate, undone } = statementImport;
  const period = listUnique([firstDate, lastDate]).map((day) => formatDay(day, 'short'));
  return (
    <Card>
      <RowContent
        leading={<IconTile icon="document-text-outline" tone={undone ? 'neutral' : 'success'} />}
        title={t('statements.transferCount', { count: bookedCount + linkedCount })}
        subtitle={
          <>
            <Caption>{period.join(' – ')}</Caption>
            {linkedCount > 0 && (
              <Caption>{t('statements.linkedCount', { count: linkedCount })}</Caption>
            )}
          </>
        }
        trailing={
          <Amount value={statementImport.bookedAmount} color={undone ? 'secondaryText' : 'text'} />
        }
      />
      <Inline justify="space-between" gap="xs" wrap>
        <Column gap="none" style={styles.author}>
          <Caption>
            {joinDetails(
              statementImport.createdByName || t('common.deletedUser'),
              formatDay(getWarsawDay(statementImport.createdAt)),
            )}
          </Caption>
          {undone && <Caption>{`${t('common.reason')}: ${statementImport.undoReason}`}</Caption>}
        </Column>
        {undone ? (
          <Badge tone="neutral" icon="arrow-undo" label={t('statements.undo.status')} />
        ) : (
          <TextButton label={t('statements.undo.action')} onPress={onUndo} />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ author: { flexShrink: 1 } });
