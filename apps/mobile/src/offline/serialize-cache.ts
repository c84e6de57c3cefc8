import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { validate as isUuid } from 'uuid';

/** Android's AsyncStorage cannot read a row over about 2 MB, and holds 6 MB in all. */
const MAX_QUERY_BYTES = 1_800_000;
const MAX_PAGE_COUNT = 4;

type StoredQuery = PersistedClient['clientState']['queries'][number];

interface Serialized {
  json: string;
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

function serialize(value: unknown): Serialized {
  const json = JSON.stringify(value);
  return { json, byteCount: new TextEncoder().encode(json).length };
}

/** The whole cache is stored after any change, and data that did not change keeps its identity. */
const serializedData = new WeakMap<object, Serialized>();

function serializeData(data: unknown): Serialized {
  if (typeof data !== 'object' || data === null) return serialize(data);
  const serialized = serializedData.get(data) ?? serialize(trimPages(data));
  serializedData.set(data, serialized);
  return serialized;
}

/** A query whose refetch failed is stored with its last data and without the error. */
function serializeQuery({ state, ...query }: StoredQuery): Serialized {
  const data = serializeData(state.data);
  const storedState = { ...state, status: 'success', error: null, fetchFailureReason: null };
  const frame = serialize({
    ...query,
    promise: undefined,
    state: { ...storedState, data: undefined },
  });
  // `state` is the frame's last field, so the data goes before the two closing braces.
  const dataKey = ',"data":';
  return {
    json: `${frame.json.slice(0, -2)}${dataKey}${data.json}}}`,
    byteCount: frame.byteCount + dataKey.length + data.byteCount,
  };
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
    const { json, byteCount } = serializeQuery(query);
    if (byteCount >= freeBytes) continue;
    keptQueries.push(json);
    freeBytes -= byteCount + ','.length;
  }
  const state = `{"mutations":[],"queries":[${keptQueries.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}
