import type { MediaAdapter } from '@/adapters/media';

export const devMedia: MediaAdapter = {};
