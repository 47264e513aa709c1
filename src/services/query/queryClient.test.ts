import { QueryObserver } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';
import { createQueryClient, OUTAGE_REFETCH_INTERVAL_MS } from './queryClient';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const waitForIntervals = () => jest.advanceTimersByTimeAsync(3 * OUTAGE_REFETCH_INTERVAL_MS);

/** Returns a query that has failed with `error`, and whose next request would succeed. */
async function createFailedQuery(error: ApiError) {
  const queryFn = jest.fn().mockRejectedValue(error);
  const observer = new QueryObserver(createQueryClient(), { queryKey: ['data'], queryFn });
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(1000);
  queryFn.mockClear().mockResolvedValue('data');
  return { observer, queryFn };
}

it.each([
  new ApiError('offline'),
  new ApiError('timeout'),
  new ApiError('server', { status: 502 }),
  new ApiError('server', { status: 503, code: 'service_unavailable' }),
])('recovers with one request after "%s"', async error => {
  const { observer, queryFn } = await createFailedQuery(error);

  await waitForIntervals();

  expect(observer.getCurrentResult().data).toBe('data');
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it.each([
  new ApiError('refusal', { status: 404, code: 'not_found' }),
  new ApiError('server', { status: 500, code: 'internal_error' }),
])('sends no further request after "%s"', async error => {
  const { queryFn } = await createFailedQuery(error);

  await waitForIntervals();

  expect(queryFn).not.toHaveBeenCalled();
});
