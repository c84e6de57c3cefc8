import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { CLASSES_KEY } from '@/api/query-client';

export function getClassesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: CLASSES_KEY,
    queryFn: () => unwrapResponse(api.GET('/classes')),
  });
}
