import { HOUR_MS, type Instant } from '../calendar/instant';
import {
  areRequestsEqual,
  type NotificationQueue,
  type NotificationRequest,
} from './notificationRequest';
import { MAX_PENDING_COUNT } from './planNotifications';

/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface SyncInput {
  notifier: NotificationQueue;
  /** What should be pending, in firing order. */
  requests: NotificationRequest[];
  deviceTimezone: string;
  getNow: () => Instant;
}

export interface SyncResult {
  /** The errors of the calls that failed. The next synchronization repeats those calls. */
  errors: unknown[];
}

/**
 * Tells whether `request` is about to be delivered, although no plan contains it: the test
 * notification, or an alert that is due. Two alerts often share an instant, and the delivery of the
 * first starts a synchronization that must not cancel the second.
 */
function isAwaitingDelivery(
  request: NotificationRequest,
  deviceTimezone: string,
  now: Instant,
): boolean {
  return (
    (request.kind === 'test' || request.fireAt <= now) &&
    request.fireAt > now - MAX_DELIVERY_DELAY_MS &&
    request.deviceTimezone === deviceTimezone
  );
}

/** Makes the pending notifications equal to `requests`, changing only the difference. */
export async function syncNotifications(input: SyncInput): Promise<SyncResult> {
  const { notifier, requests, deviceTimezone, getNow } = input;
  const pendingById = new Map((await notifier.pending()).map(request => [request.id, request]));
  const requestIds = new Set(requests.map(request => request.id));
  const retained = [...pendingById.values()].filter(
    request => !requestIds.has(request.id) && isAwaitingDelivery(request, deviceTimezone, getNow()),
  );
  const expected = [...retained, ...requests].slice(0, MAX_PENDING_COUNT);
  const expectedIds = new Set(expected.map(request => request.id));
  const errors: unknown[] = [];

  // Cancelling comes first, so that the limit also holds between two calls.
  for (const id of [...pendingById.keys()].filter(pendingId => !expectedIds.has(pendingId))) {
    try {
      await notifier.cancel(id);
      pendingById.delete(id);
    } catch (error) {
      errors.push(error);
    }
  }

  for (const request of expected) {
    const pending = pendingById.get(request.id);
    const isNeeded = pending
      ? !areRequestsEqual(pending, request)
      : pendingById.size < MAX_PENDING_COUNT;
    // notifee throws on a past timestamp, and time passes between the calls.
    if (isNeeded && request.fireAt > getNow()) {
      try {
        await notifier.schedule(request);
        pendingById.set(request.id, request);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  return { errors };
}
