import type { TFunction } from 'i18next';

import { createTextSchema } from '@/lib/schemas';

const DISPLAY_NAME_MAX_LENGTH = 70;

export function createDisplayNameSchema(t: TFunction) {
  return createTextSchema(t, DISPLAY_NAME_MAX_LENGTH);
}

export function getDisplayNameFieldProps(t: TFunction) {
  return {
    name: 'displayName',
    label: t('auth.name.label'),
    hint: t('auth.name.hint'),
    autoComplete: 'name',
    autoCapitalize: 'words',
  } as const;
}
