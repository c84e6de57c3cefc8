import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { type ClassScope, CURSOR_PAGING, getClassKey } from '@/api/query-client';

import { appendOverviewPage } from './overview-pages';

export function getSchoolYearsQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'school-years'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/school-years', { params: { path: { classId } } })),
  });
}

export function getSummaryQuery({ api, classId }: ClassScope, schoolYear: string) {
  return queryOptions({
    queryKey: getClassKey(classId, 'report-summary', schoolYear),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/reports/summary', {
          params: { path: { classId }, query: { schoolYear } },
        }),
      ),
  });
}

/** Loads every page, because the table sorts all of the year's dues. */
export function getOverviewQuery({ api, classId }: ClassScope, schoolYear: string) {
  const fetchPage = (cursor?: string) =>
    unwrapResponse(
      api.GET('/classes/{classId}/reports/overview', {
        params: { path: { classId }, query: { schoolYear, cursor } },
      }),
    );
  return queryOptions({
    queryKey: getClassKey(classId, 'report-overview', schoolYear),
    async queryFn() {
      let overview = await fetchPage();
      while (overview.nextCursor) {
        overview = appendOverviewPage(overview, await fetchPage(overview.nextCursor));
      }
      return overview;
    },
  });
}

export function getClosedDuesQuery({ api, classId }: ClassScope, schoolYear: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getClassKey(classId, 'closed-dues', schoolYear),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/classes/{classId}/dues', {
          params: {
            path: { classId },
            query: { filter: 'closed', schoolYear, cursor },
          },
        }),
      ),
  });
}

export function getNextYearQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'next-year'),
    queryFn: () =>
      unwrapResponse(
        api.GET('/classes/{classId}/school-years/next', { params: { path: { classId } } }),
      ),
  });
}

export function getSettlementQuery({ api, classId }: ClassScope) {
  return queryOptions({
    queryKey: getClassKey(classId, 'settlement'),
    queryFn: () =>
      unwrapResponse(api.GET('/classes/{classId}/settlement', { params: { path: { classId } } })),
  });
}
