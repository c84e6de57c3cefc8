import { type ApiClient, unwrapResponse } from './client';
import type { paths } from './schema';

export type WriteMethod = 'post' | 'put' | 'patch' | 'delete';

export type WritePath<Method extends WriteMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: object } ? Path : never;
}[keyof paths];

type JsonOf<Holder> = Holder extends { content: { 'application/json': infer Json } } ? Json : never;

type Operation<Method extends WriteMethod, Path extends keyof paths> = paths[Path][Method];

export type WriteBody<Method extends WriteMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody?: infer Body } ? JsonOf<Body> : never;

/** The path's ids other than `classId`, which is that of the current class. */
export type WriteIds<Method extends WriteMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { path: infer Ids } }
    ? Omit<Ids, 'classId'>
    : never;

export type WriteResult<Method extends WriteMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonOf<Responses[keyof Responses & (200 | 201)]>
    : never;

/** A write as plain JSON, so that it can be stored and sent again. */
export interface WriteRequest {
  idempotencyKey: string;
  method: WriteMethod;
  path: keyof paths;
  ids: Record<string, unknown>;
  body?: unknown;
}

export function sendWrite(api: ApiClient, request: WriteRequest): Promise<unknown> {
  const init = {
    params: { path: request.ids },
    headers: { 'Idempotency-Key': request.idempotencyKey },
    body: request.body,
  };
  // `useWrite` checked the path and body against the schema when it built the request.
  return unwrapResponse(api.request(request.method, request.path as never, init as never));
}
