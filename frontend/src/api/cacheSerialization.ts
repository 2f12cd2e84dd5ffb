import { type DehydratedState, hashKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z, type ZodType } from 'zod/v3';

import { parseJson } from '../parseJson';
import * as schemas from './generated/zod.gen';
import { getOperationName, type OperationName } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

export const MAX_QUERY_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value above 2 MB, and a Korean character takes 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;

/** The operations that stay available offline, with the shape that this version of the app expects. */
const CACHED_DATA_SCHEMAS: Partial<Record<OperationName, ZodType>> = {
  getAttendance: schemas.zGetAttendanceResponse,
  listStudents: schemas.zListStudentsResponse,
  listClasses: schemas.zListClassesResponse,
  listBatches: schemas.zListBatchesResponse,
  getBatch: schemas.zGetBatchResponse,
  listBatchRecipients: schemas.zListBatchRecipientsResponse,
  listDayRecipients: z.object({
    pages: z.array(schemas.zListDayRecipientsResponse),
    pageParams: z.array(z.unknown()),
  }),
};

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
const storedCacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  queries: z.array(storedQuerySchema),
});

type StoredQuery = z.infer<typeof storedQuerySchema>;

function getDataSchema({ queryKey }: StoredQuery): ZodType | undefined {
  const operationName = getOperationName(queryKey);
  return operationName && CACHED_DATA_SCHEMAS[operationName];
}

/** Stores the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const candidates = clientState.queries
    .map(({ queryKey, state }) => ({
      queryKey: [...queryKey],
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(getDataSchema)
    .sort((first, second) => second.updatedAt - first.updatedAt);

  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ buster, timestamp, queries });
}

function isRestorable(query: StoredQuery): boolean {
  const isRecent = Date.now() - query.updatedAt <= MAX_QUERY_AGE_MS;
  return isRecent && getDataSchema(query)?.safeParse(query.data).success === true;
}

function toDehydratedQuery({ queryKey, data, updatedAt }: StoredQuery): DehydratedQuery {
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    dehydratedAt: updatedAt,
    state: {
      data,
      dataUpdatedAt: updatedAt,
      dataUpdateCount: 1,
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Drops corrupt, expired and outdated queries. A zero timestamp makes the persister delete the whole value. */
export function deserializeCache(json: string): PersistedClient {
  const { buster, timestamp, queries } = parseJson(json, storedCacheSchema) ?? {
    buster: '',
    timestamp: 0,
    queries: [],
  };
  return {
    buster,
    timestamp,
    clientState: { mutations: [], queries: queries.filter(isRestorable).map(toDehydratedQuery) },
  };
}
