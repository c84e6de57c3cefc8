import { Inline } from '@/components/stack';

import { AttachmentTile } from './attachment-tile';
import { type FormAttachment, getFileKey } from './attachments';

interface AttachmentListProps {
  attachments: FormAttachment[];
  onRemove?: (attachment: FormAttachment) => void;
}

/** Thumbnails that open the viewer. It renders nothing without attachments. */
export function AttachmentList({ attachments, onRemove }: AttachmentListProps) {
  if (attachments.length === 0) return null;
  return (
    <Inline gap="sm" wrap>
      {attachments.map((attachment) => (
        <AttachmentTile
          key={getFileKey(attachment)}
          attachment={attachment}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
    </Inline>
  );
}
