import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listBatchesOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { BatchResponse } from '../../api/generated/types.gen';
import { useAcademy } from '../../session/account';
import { groupBatchesByDate } from './batchRules';

type MonthBatches = {
  monthQuery: UseQueryResult<BatchResponse[]>;
  batchesByDate: ReadonlyMap<string, BatchResponse[]>;
};

/** `month` is YYYY-MM in the academy's time zone. */
export function useMonthBatches(month: string): MonthBatches {
  const { utcOffset } = useAcademy();
  // Tabs stay mounted. An unfocused one ignores server events, and refetches when it regains the focus.
  const monthQuery = useQuery({ ...listBatchesOptions({ query: { month } }), subscribed: useIsFocused() });
  const batches = monthQuery.data;
  const batchesByDate = useMemo(() => groupBatchesByDate(batches ?? [], utcOffset), [batches, utcOffset]);
  return { monthQuery, batchesByDate };
}
