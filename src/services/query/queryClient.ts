import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { isApiError, isOutage } from '../api/apiError';
import type { AppServices } from '../appServices';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;
export const OUTAGE_REFETCH_INTERVAL_MS = 10_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && (isApiError(error, 'offline') || isApiError(error, 'server'));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
        // No device event announces the end of a server outage.
        refetchInterval: query => isOutage(query.state.error) && OUTAGE_REFETCH_INTERVAL_MS,
      },
      // An offline write fails visibly. A paused one would be lost when the app closes.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Pauses queries while offline, and refetches stale ones on reconnection and in the foreground. */
export function bindQueriesToDevice({ network, lifecycle }: AppServices): () => void {
  const updateOnlineState = (): void => onlineManager.setOnline(network.isOnline());
  updateOnlineState();
  const unsubscribeFromNetwork = network.subscribe(updateOnlineState);
  const unsubscribeFromForeground = lifecycle.subscribeToForeground(() => focusManager.onFocus());
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
