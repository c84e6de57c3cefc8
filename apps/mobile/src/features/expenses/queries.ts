import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';

import type { Category } from './categories';

export interface ExpenseFilter {
  search?: string;
  category?: Category;
  schoolYear?: string;
}

export function getExpensesQuery({ api, classId }: ClassScope, filter: ExpenseFilter = {}) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'expenses', filter),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/expenses', {
          params: { path: { classId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function getExpenseQuery({ api, classId }: ClassScope, expenseId: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'expense', expenseId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/expenses/{expenseId}', {
          params: { path: { classId, expenseId } },
        }),
      ),
  });
}
