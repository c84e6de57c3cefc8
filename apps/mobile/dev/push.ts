import type { PushAdapter } from '@/adapters/push';

export const devPush: PushAdapter = {};
