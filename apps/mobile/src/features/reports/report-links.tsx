import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';
import { useCurrentClass, useIsTreasurer } from '@/features/classes/current-class';
import { useOpenDocument } from '@/features/files/use-open-document';
import { useTheme } from '@/theme/use-theme';

export function ReportLinks({ schoolYear }: { schoolYear: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id: classId, schoolYear: currentYear, permissions } = useCurrentClass();
  const isTreasurer = useIsTreasurer();
  const { openDocument, isBusy } = useOpenDocument();
  const params = { schoolYear };
  return (
    <RowGroup>
      {isTreasurer && (
        <Row
          leading={<IconTile icon="grid-outline" />}
          title={t('reports.overview.title')}
          subtitle={t('reports.overview.hint')}
          onPress={() => router.push({ pathname: '/reports/overview', params })}
        />
      )}
      {permissions.canSeeDues && schoolYear !== currentYear && (
        <Row
          leading={<IconTile icon="archive-outline" />}
          title={t('reports.closedDues.title')}
          onPress={() => router.push({ pathname: '/reports/closed-dues', params })}
        />
      )}
      {isTreasurer && (
        <Row
          leading={<IconTile icon="download-outline" />}
          title={t('reports.ledger')}
          subtitle={t('reports.ledgerHint')}
          trailing={isBusy ? <ActivityIndicator color={colors.primary} /> : undefined}
          onPress={() => openDocument('/classes/{classId}/reports/ledger', { path: { classId } })}
        />
      )}
    </RowGroup>
  );
}
