import { useTranslation } from 'react-i18next';

import { createTextSchema } from '@/lib/schemas';

import { TextSheet } from './text-sheet';

const REASON_MAX_LENGTH = 200;

interface ReasonSheetProps {
  title: string;
  /** Names the effect of the action. */
  message: string;
  placeholder?: string;
  submitLabel: string;
  save: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why something is being rejected or voided. */
export function ReasonSheet({ placeholder, ...sheet }: ReasonSheetProps) {
  const { t } = useTranslation();
  return (
    <TextSheet
      {...sheet}
      field={{ name: 'reason', label: t('common.reason'), placeholder }}
      schema={createTextSchema(t, REASON_MAX_LENGTH)}
      submitVariant="danger"
    />
  );
}
