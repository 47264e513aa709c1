import type { NotificationRequest } from '../../../src/domain/notifications/notificationRequest';
import { FakeNotifier } from '../../../test/fakes/fakeNotifier';
import { getDeviceState } from '../deviceState';

/** Delivers each request once the simulated clock has passed its time. */
export class PreviewNotifier extends FakeNotifier {
  lastDelivered?: NotificationRequest;

  override async pending(): Promise<NotificationRequest[]> {
    const now = Date.now() + getDeviceState().clockOffsetMs;
    const requests = (await super.pending()).toSorted((a, b) => a.fireAt - b.fireAt);
    for (const request of requests.filter(({ fireAt }) => fireAt <= now)) {
      this.lastDelivered = request;
      await this.deliverInBackground(request.id);
    }
    return requests.filter(({ fireAt }) => fireAt > now);
  }
}
