import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  timeoutMs?: number;
  getToken: () => string | undefined;
  getLanguage: () => string;
  onTokenRefused: () => void;
}

async function fetchWithTimeout(
  request: Request,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: (request) => fetchWithTimeout(request, options.timeoutMs),
  });
  client.use({
    onRequest({ request }) {
      const token = options.getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
      request.headers.set('Accept-Language', options.getLanguage());
    },
    onResponse({ request, response }) {
      // A late answer to an earlier session's request must not end the current session.
      const isCurrentToken =
        request.headers.get('Authorization') === `Bearer ${options.getToken()}`;
      if (response.status === 401 && isCurrentToken) options.onTokenRefused();
    },
  });
  return client;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

/** Resolve to a response's data, or throw an ApiError or a NetworkError. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new NetworkError('The request got no readable response', { cause });
  });
  if (response.ok) return data as Data;
  if (isErrorBody(error)) throw new ApiError(response.status, error);
  throw new NetworkError(`A proxy answered with status ${response.status}`);
}
