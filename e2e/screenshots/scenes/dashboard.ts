import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'dashboard-treasurer', login: 'treasurer' },
  { name: 'dashboard-parent', login: 'parent' },
  { name: 'dashboard-twins', login: 'twinsParent' },
  { name: 'dashboard-teacher', login: 'teacher' },
];
