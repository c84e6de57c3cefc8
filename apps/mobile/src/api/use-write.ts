import { use } from 'react';

import { CurrentClassContext } from '@/features/classes/current-class';
import { generateId } from '@/lib/ids';
import { useServices } from '@/services/provider';

import { refreshAfterWrite } from './refresh';
import {
  sendWrite,
  type WriteBody,
  type WriteIds,
  type WriteMethod,
  type WritePath,
  type WriteResult,
} from './write';

export type Write = <Method extends WriteMethod, Path extends WritePath<Method>>(
  method: Method,
  path: Path,
  options?: {
    ids?: WriteIds<Method, Path>;
    body?: WriteBody<Method, Path>;
    /** Pass the new record's id, so that saving again after a lost response adds nothing. */
    idempotencyKey?: string;
  },
) => Promise<WriteResult<Method, Path>>;

/** Changes data at once, and so needs a connection. It resolves once the visible screens show the change. */
export function useWrite(): Write {
  const { api, queryClient } = useServices();
  const classId = use(CurrentClassContext)?.id;

  return async (method, path, { ids, body, idempotencyKey = generateId() } = {}) => {
    const result = await sendWrite(api, {
      idempotencyKey,
      method,
      path,
      ids: { classId, ...ids },
      body,
    });
    await refreshAfterWrite(queryClient, classId);
    return result as never;
  };
}
