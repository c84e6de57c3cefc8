import { useCurrentClass } from '@/features/classes/current-class';
import { useServices } from '@/services/provider';

import { type FormAttachment, getFileKey, isLocalFile } from './attachments';
import { uploadFile } from './upload';

/** For a form that edits a record: uploads the new attachments, and resolves to all `fileKeys`. */
export function useUploadAttachments() {
  const services = useServices();
  const classId = useCurrentClass().id;
  return async (attachments: FormAttachment[]): Promise<string[]> => {
    for (const file of attachments.filter(isLocalFile)) await uploadFile(services, classId, file);
    return attachments.map(getFileKey);
  };
}
