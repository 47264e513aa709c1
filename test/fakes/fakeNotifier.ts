import type { NotificationRequest } from '../../src/domain/notifications/notificationRequest';
import type { Notifier } from '../../src/services/notifications/notifier';

export interface NotifierCall {
  method: 'schedule' | 'cancel';
  id: string;
}

/** Keeps requests in memory and records the calls that change them. */
export class FakeNotifier implements Notifier {
  calls: NotifierCall[] = [];
  /** The largest number of requests that were pending at once. */
  peakPendingCount = 0;
  hasExactAlarmPermission = true;
  exactAlarmSettingsOpenCount = 0;
  restoreCount = 0;
  /** A call for which this returns true rejects and changes nothing. */
  shouldFail: (call: NotifierCall) => boolean = () => false;

  private readonly requestById = new Map<string, NotificationRequest>();
  private tapListener?: (request: NotificationRequest) => void;
  private unreportedTap?: NotificationRequest;
  private backgroundDeliveryHandler?: () => Promise<void>;

  async schedule(request: NotificationRequest): Promise<void> {
    this.recordCall({ method: 'schedule', id: request.id });
    this.requestById.set(request.id, request);
    this.peakPendingCount = Math.max(this.peakPendingCount, this.requestById.size);
  }

  async cancel(id: string): Promise<void> {
    this.recordCall({ method: 'cancel', id });
    this.requestById.delete(id);
  }

  async pending(): Promise<NotificationRequest[]> {
    return [...this.requestById.values()];
  }

  async cancelAll(): Promise<void> {
    this.requestById.clear();
  }

  async canUseExactAlarms(): Promise<boolean> {
    return this.hasExactAlarmPermission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async restoreAlarms(): Promise<void> {
    this.restoreCount += 1;
  }

  subscribeToTaps(listener: (request: NotificationRequest) => void): () => void {
    this.tapListener = listener;
    if (this.unreportedTap) {
      listener(this.unreportedTap);
      this.unreportedTap = undefined;
    }
    return () => {
      this.tapListener = undefined;
    };
  }

  setBackgroundDeliveryHandler(handler: () => Promise<void>): void {
    this.backgroundDeliveryHandler = handler;
  }

  /** Taps `request`. Before the app subscribes, this is a cold start. */
  tap(request: NotificationRequest): void {
    if (this.tapListener) {
      this.tapListener(request);
    } else {
      this.unreportedTap = request;
    }
  }

  /** Delivers the request `id` as Android does while the app is closed. */
  async deliverInBackground(id: string): Promise<void> {
    this.requestById.delete(id);
    await this.backgroundDeliveryHandler?.();
  }

  private recordCall(call: NotifierCall): void {
    this.calls.push(call);
    if (this.shouldFail(call)) {
      throw new Error(`${call.method}("${call.id}") failed`);
    }
  }
}
