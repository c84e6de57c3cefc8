import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/button';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { useAction, useConfirm } from '@/lib/use-action';
import { spacing } from '@/theme/tokens';

import { CommentSheet } from './comment-sheet';
import { describePostTime, getAuthorName } from './labels';
import { LinkedText } from './linked-text';

type Comment = Schemas['Comment'];

function CommentMenu({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  // A copy, so that the edit keeps the version that it started from.
  const [editedComment, setEditedComment] = useState<Comment>();
  const title = t('board.comments.byAuthor', { name: getAuthorName(comment, t) });
  const ids = { commentId: comment.id };

  function updateComment(body: Schemas['CommentEditRequest']) {
    return write('put', '/classes/{classId}/comments/{commentId}', { ids, body });
  }

  async function deleteComment() {
    const isConfirmed = await confirm({
      title: t('board.comments.deleteTitle'),
      message: t('board.comments.deleteMessage'),
      confirmLabel: t('board.comments.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => write('delete', '/classes/{classId}/comments/{commentId}', { ids }));
  }

  return (
    <>
      <IconButton
        label={title}
        icon="ellipsis-horizontal"
        color="secondaryText"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          comment.canEdit && {
            label: t('board.comments.edit'),
            icon: 'create-outline',
            onPress: () => setEditedComment(comment),
          },
          comment.canDelete && {
            label: t('board.comments.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteComment,
          },
        ]}
      />
      {editedComment && (
        <CommentSheet
          title={t('board.comments.edit')}
          initialText={editedComment.body}
          save={(body) => updateComment({ body, version: editedComment.version })}
          onClose={() => setEditedComment(undefined)}
        />
      )}
    </>
  );
}

export function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const authorName = getAuthorName(comment, t);
  return (
    <Inline align="flex-start" style={styles.row}>
      <Avatar name={authorName} />
      <Column grow gap="xs">
        <Inline gap="none" align="flex-start">
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={2}>
              {authorName}
            </Text>
            <Caption>{describePostTime(comment, t, format)}</Caption>
          </Column>
          {(comment.canEdit || comment.canDelete) && (
            <CommentMenu key={comment.id} comment={comment} />
          )}
        </Inline>
        <LinkedText>{comment.body}</LinkedText>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md } });
