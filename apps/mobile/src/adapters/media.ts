export type MediaAdapter = object;

export const nativeMedia: MediaAdapter = {};
