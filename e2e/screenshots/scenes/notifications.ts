import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'notifications-parent', login: 'parent', path: '/notifications' },
  { name: 'notifications-treasurer', login: 'treasurer', path: '/notifications' },
  { name: 'notification-settings', login: 'parent', path: '/notification-settings' },
  { name: 'notification-settings-teacher', login: 'teacher', path: '/notification-settings' },
];
