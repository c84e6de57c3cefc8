export type PushAdapter = object;

export const nativePush: PushAdapter = {};
