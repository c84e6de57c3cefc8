import { useWrite } from './use-write';
import type { WriteBody } from './write';

/** The records that may be created without a connection. */
const RECORD_PATHS = {
  due: '/classes/{classId}/dues',
  payment: '/classes/{classId}/payments',
  claim: '/classes/{classId}/claims',
} as const;

export type RecordKind = keyof typeof RECORD_PATHS;

export interface NewRecord<Kind extends RecordKind> {
  /** Generated once per form. It is the idempotency key. */
  id: string;
  body: WriteBody<'post', (typeof RECORD_PATHS)[Kind]>;
}

export function useCreateRecord<Kind extends RecordKind>(kind: Kind) {
  const write = useWrite();
  return async ({ id, body }: NewRecord<Kind>): Promise<void> => {
    await write('post', RECORD_PATHS[kind], { body, idempotencyKey: id });
  };
}
