import type { TFunction } from 'i18next';

import type { Child } from '@/features/children/queries';

import type { Decision, ReviewItem } from './review';

/** The props of each sheet that replaces a transfer's decision. */
export interface EditorProps {
  item: ReviewItem;
  title: string;
  onSave: (decision: Decision) => void;
  onClose: () => void;
}

/** Includes children who left the class, since their families may still pay arrears. */
export function listPayerOptions(children: Child[], t: TFunction) {
  return children.map(({ id, name, active }) => ({
    value: id,
    label: name,
    description: active ? undefined : t('statements.editor.inactiveChild'),
  }));
}
