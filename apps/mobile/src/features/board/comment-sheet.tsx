import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/form/text-sheet';

import { createCommentSchema } from './schemas';

interface CommentSheetProps {
  title: string;
  initialText?: string;
  save: (body: string) => Promise<unknown>;
  worksOffline?: boolean;
  onClose: () => void;
}

export function CommentSheet(props: CommentSheetProps) {
  const { t } = useTranslation();
  return (
    <TextSheet
      {...props}
      field={{
        name: 'body',
        label: t('board.editor.body'),
        multiline: true,
        onSubmitEditing: undefined,
      }}
      schema={createCommentSchema(t).shape.body}
    />
  );
}
