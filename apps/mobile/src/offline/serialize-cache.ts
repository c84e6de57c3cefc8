import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { validate as isUuid } from 'uuid';

/** Android's AsyncStorage cannot read a row over about 2 MB, and holds 6 MB in all. */
const MAX_QUERY_BYTES = 1_800_000;
const MAX_PAGE_COUNT = 4;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function trimPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** A query whose refetch failed is stored with its last data and without the error. */
function serializeQuery(query: StoredQuery): string {
  const data = trimPages(query.state.data);
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ ...query, state, promise: undefined });
}

/** A class's lists have one id in their key, and one record's details have two. */
function countKeyIds({ queryKey }: StoredQuery): number {
  return queryKey.filter(isUuid).length;
}

function compareImportance(first: StoredQuery, second: StoredQuery): number {
  return (
    countKeyIds(first) - countKeyIds(second) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialize the queries that fit in one row: lists before details, then the newest first. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const encoder = new TextEncoder();
  const keptQueries: string[] = [];
  let freeBytes = MAX_QUERY_BYTES;
  for (const query of [...clientState.queries].sort(compareImportance)) {
    const json = serializeQuery(query);
    const byteCount = encoder.encode(json).length + 1;
    if (byteCount > freeBytes) continue;
    keptQueries.push(json);
    freeBytes -= byteCount;
  }
  const state = `{"mutations":[],"queries":[${keptQueries.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}
