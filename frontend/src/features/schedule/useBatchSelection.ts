import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';

export type BatchSelection = {
  isSelecting: boolean;
  selectedBatches: BatchResponse[];
  /** Enters selection mode, and replaces the selection with `batches`. */
  selectBatches: (batches: readonly BatchResponse[]) => void;
  toggleBatch: (batch: BatchResponse) => void;
  exitSelection: () => void;
};

/** The selection is always a subset of `selectableBatches`, and the mode ends when that list is empty. */
export function useBatchSelection(selectableBatches: readonly BatchResponse[]): BatchSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  if (isSelecting && selectableBatches.length === 0) setSelectedIds(null);
  const selectedBatches = selectableBatches.filter(({ id }) => selectedIds?.has(id));

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function selectBatches(batches: readonly BatchResponse[]): void {
    setSelectedIds(new Set(batches.map(({ id }) => id)));
  }

  function toggleBatch(batch: BatchResponse): void {
    const otherBatches = selectedBatches.filter(({ id }) => id !== batch.id);
    selectBatches(selectedIds?.has(batch.id) ? otherBatches : [...otherBatches, batch]);
  }

  return {
    isSelecting,
    selectedBatches,
    selectBatches,
    toggleBatch,
    exitSelection: () => setSelectedIds(null),
  };
}
