import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/button';
import { FieldError, useFieldStyles } from '@/components/form/field-frame';
import { useDiscardGuard } from '@/components/form/form';
import { Footer } from '@/components/screen';
import { MAX_FONT_SCALE } from '@/components/text';
import { generateId } from '@/lib/ids';
import { useAction } from '@/lib/use-action';
import { useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { type CommentValues, createCommentSchema } from './schemas';
import { useCreateComment } from './use-create-comment';

interface CommentComposerProps {
  announcement: Schemas['Announcement'];
  /** Called before the comment appears in the list. */
  onSend: () => void;
}

export function CommentComposer({ announcement, onSend }: CommentComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const createComment = useCreateComment(announcement);
  const showSaveStatus = useShowSaveStatus();
  const { isBusy, runAction } = useAction();
  const { id, draft } = useRecordDraft<CommentValues>('comment');
  const [text, setText] = useState(draft?.body ?? '');
  const body = text.trim();
  const error = body && createCommentSchema(t).safeParse({ body }).error?.issues[0]?.message;
  useDiscardGuard(body !== '');

  async function sendComment() {
    onSend();
    const status = await createComment(draft ? id : generateId(), body, { body });
    // What was typed while the comment was being sent stays in the field.
    setText((currentText) => currentText.replace(text, ''));
    showSaveStatus(status, t('board.comments.posted'));
  }

  return (
    <Footer>
      <FieldError message={error} />
      <View style={[fieldStyles.box, styles.box, !!error && fieldStyles.invalidBox]}>
        <TextInput
          multiline
          aria-label={t('board.comments.placeholder')}
          placeholder={t('board.comments.placeholder')}
          value={text}
          onChangeText={setText}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[fieldStyles.input, styles.input]}
        />
        <IconButton
          label={t('board.comments.send')}
          icon="send"
          color="primary"
          isDisabled={!body || !!error || isBusy}
          onPress={() => runAction(sendComment)}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingRight: spacing.xs },
  input: { maxHeight: 120, paddingTop: 14, paddingBottom: 14 },
});
