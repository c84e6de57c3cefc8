import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionMenu } from '@/components/action-sheet';
import { useIsTreasurer } from '@/features/classes/current-class';
import { goBack } from '@/lib/navigation';
import { useAction, useConfirm } from '@/lib/use-action';

export function AnnouncementMenu({ announcement }: { announcement: Schemas['Announcement'] }) {
  const { id, title, pinned, canEdit, canDelete } = announcement;
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const write = useWrite();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const ids = { announcementId: id };

  function togglePin() {
    return write('put', '/classes/{classId}/announcements/{announcementId}/pin', {
      ids,
      body: { pinned: !pinned },
    });
  }

  async function deleteAnnouncement() {
    const isConfirmed = await confirm({
      title: t('board.deletion.title'),
      message: t('board.deletion.message'),
      confirmLabel: t('board.deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await write('delete', '/classes/{classId}/announcements/{announcementId}', { ids });
      goBack();
    }, t('board.deletion.done'));
  }

  if (!canEdit && !canDelete) return null;
  return (
    <ActionMenu
      title={title}
      actions={[
        canEdit && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/announcement/${id}/edit`),
        },
        isTreasurer && {
          label: pinned ? t('board.unpin') : t('board.pin'),
          icon: 'pin-outline',
          onPress: () => runAction(togglePin, t('common.saved')),
        },
        canDelete && {
          label: t('board.deletion.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteAnnouncement,
        },
      ]}
    />
  );
}
