import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/action-sheet';
import { useCurrentClass } from '@/features/classes/current-class';
import { useOpenDocument } from '@/features/files/use-open-document';

/** Return the actions that open a child's statement and payment slip. */
export function useChildDocuments(
  childId: string,
): Record<'statementAction' | 'slipAction', SheetAction> {
  const { t } = useTranslation();
  const { openDocument } = useOpenDocument();
  const path = { classId: useCurrentClass().id, childId };
  return {
    statementAction: {
      label: t('reports.childStatement'),
      description: t('reports.childStatementHint'),
      icon: 'document-text-outline',
      onPress: () => openDocument('/classes/{classId}/children/{childId}/statement', { path }),
    },
    slipAction: {
      label: t('reports.paymentSlip'),
      description: t('reports.paymentSlipHint'),
      icon: 'qr-code-outline',
      onPress: () => openDocument('/classes/{classId}/children/{childId}/payment-slip', { path }),
    },
  };
}
