import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import {
  type DatasetStatus,
  getKosherDataset,
  type RefreshMode,
} from '../../services/kosher/kosherDataset';
import { useApi } from '../useApi';

export function useDatasetStatus(): DatasetStatus {
  const { status } = getKosherDataset(useServices());
  return useSyncExternalStore(status.subscribe, status.getValue);
}

export function useRefreshDataset(): (mode: RefreshMode) => void {
  const dataset = getKosherDataset(useServices());
  const api = useApi();
  return useCallback(
    mode => {
      void dataset.refresh(api, mode);
    },
    [api, dataset],
  );
}

/** Downloads the dataset ahead of the first scan, and keeps it current. */
export function useAutomaticDatasetRefresh(): void {
  const { lifecycle, network } = useServices();
  const refreshDataset = useRefreshDataset();

  useEffect(() => {
    const refreshIfDue = () => refreshDataset('ifDue');
    refreshIfDue();
    const unsubscribeFromForeground = lifecycle.subscribeToForeground(refreshIfDue);
    const unsubscribeFromNetwork = network.subscribe(refreshIfDue);
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    };
  }, [lifecycle, network, refreshDataset]);
}
