import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { validate as isUuid } from 'uuid';

/** Android's AsyncStorage cannot read a row over about 2 MB, and holds 6 MB in all. */
const MAX_QUERY_BYTES = 1_800_000;
const MAX_PAGE_COUNT = 4;

type StoredQuery = PersistedClient['clientState']['queries'][number];

interface SerializedQuery {
  source: StoredQuery['state'];
  json: string;
  /** Includes the comma that follows it in the list. */
  byteCount: number;
}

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
function serializeQuery(query: StoredQuery): SerializedQuery {
  const data = trimPages(query.state.data);
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  const json = JSON.stringify({ ...query, state, promise: undefined });
  return { source: query.state, json, byteCount: new TextEncoder().encode(json).length + 1 };
}

/** The whole cache is stored after any change, so most queries are as they were the last time. */
const lastSerializedByKey = new WeakMap<QueryKey, SerializedQuery>();

function getSerializedQuery(query: StoredQuery): SerializedQuery {
  const { data, dataUpdatedAt } = query.state;
  const last = lastSerializedByKey.get(query.queryKey);
  if (last && last.source.data === data && last.source.dataUpdatedAt === dataUpdatedAt) return last;
  const serialized = serializeQuery(query);
  lastSerializedByKey.set(query.queryKey, serialized);
  return serialized;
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
  const keptQueries: string[] = [];
  let freeBytes = MAX_QUERY_BYTES;
  for (const query of [...clientState.queries].sort(compareImportance)) {
    const { json, byteCount } = getSerializedQuery(query);
    if (byteCount > freeBytes) continue;
    keptQueries.push(json);
    freeBytes -= byteCount;
  }
  const state = `{"mutations":[],"queries":[${keptQueries.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}
