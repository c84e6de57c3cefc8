export const ROLES = ['parent', 'treasurer', 'teacher'] as const;

export const ROLE_ICONS = {
  parent: 'people-outline',
  treasurer: 'wallet-outline',
  teacher: 'school-outline',
} as const;
