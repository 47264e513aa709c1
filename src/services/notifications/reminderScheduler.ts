import type { NotificationRequest } from '../../domain/notifications/notificationRequest';
import { planNotifications } from '../../domain/notifications/planNotifications';
import { syncNotifications } from '../../domain/notifications/syncNotifications';
import { localizePlace } from '../../domain/place';
import { createTimeFormatter } from '../../i18n/timeFormatter';
import { readPreferences } from '../account/preferences';
import type { AppServices } from '../appServices';
import { resolveCalendarSettings, storedCustoms } from '../calendar/storedCustoms';
import { memoizeByOwner } from '../memoizeByOwner';
import { Observable } from '../observable';
import { storedPlace } from '../places/storedPlace';
import { getRecordStore } from '../storage/recordStore';
import { createTaskQueue } from '../taskQueue';
import { createPlannedRequest, createTestRequest } from './createRequests';
import { storedNotificationPreferences } from './storedNotificationPreferences';

const TEST_DELAY_MS = 5_000;

export interface SchedulerState {
  /** What the system reported after the last run, in firing order; null before the first run. */
  pending: NotificationRequest[] | null;
  canUseExactAlarms: boolean;
  hasFailed: boolean;
}

const INITIAL_STATE: SchedulerState = { pending: null, canUseExactAlarms: true, hasFailed: false };

/**
 * Keeps the pending notifications equal to the plan. Each run reads its input from the storage, so
 * it works without a screen. Runs are serialized.
 */
export class ReminderScheduler {
  readonly state = new Observable(INITIAL_STATE);
  private readonly enqueue = createTaskQueue();
  private hasRestoredAlarms = false;

  constructor(private readonly services: AppServices) {}

  /** Never rejects: a failure appears in `state`, and the next run repairs it. */
  readonly synchronize = (): Promise<void> => this.enqueue(() => this.run(false));

  /** Resolves to whether the test notification was scheduled. */
  sendTest(): Promise<boolean> {
    return this.enqueue(async () => {
      await this.run(true);
      return this.state.getValue().pending?.some(request => request.kind === 'test') ?? false;
    });
  }

  cancelAll(): Promise<void> {
    return this.enqueue(async () => {
      await this.services.notifier.cancelAll();
      this.state.setValue(INITIAL_STATE);
    });
  }

  /** A force stop ends the process, so one successful restoration per process is enough. */
  private async restoreAlarmsOnce(): Promise<void> {
    if (!this.hasRestoredAlarms) {
      await this.services.notifier.restoreAlarms();
      this.hasRestoredAlarms = true;
    }
  }

  private async run(includesTest: boolean): Promise<void> {
    const { notifier, clock, deviceSettings } = this.services;
    try {
      const deviceTimezone = deviceSettings.getTimezone();
      const canUseExactAlarms = await notifier.canUseExactAlarms();
      const requests = await this.createRequests(canUseExactAlarms, deviceTimezone, includesTest);
      const { errors } = await syncNotifications({
        notifier,
        requests,
        deviceTimezone,
        getNow: clock.getNow,
      });
      await this.restoreAlarmsOnce().catch(error => errors.push(error));
      const pending = (await notifier.pending()).sort((a, b) => a.fireAt - b.fireAt);
      this.state.setValue({ pending, canUseExactAlarms, hasFailed: errors.length > 0 });
    } catch {
      this.state.setValue({ ...this.state.getValue(), hasFailed: true });
    }
  }

  private async createRequests(
    isExact: boolean,
    deviceTimezone: string,
    includesTest: boolean,
  ): Promise<NotificationRequest[]> {
    const { clock, deviceSettings, permissions } = this.services;
    const store = getRecordStore(this.services);
    const place = await store.readValue(storedPlace);
    if (place === null || (await permissions.checkStatus('notifications')) !== 'granted') {
      return [];
    }
    const { language, movement } = await readPreferences(this.services);
    const plan = planNotifications({
      place,
      settings: resolveCalendarSettings(store.getValue(storedCustoms), place.isIsrael, movement),
      preferences: store.getValue(storedNotificationPreferences),
      now: clock.getNow(),
    });
    const formatter = createTimeFormatter(
      language,
      place.timezone,
      deviceSettings.uses24HourClock(),
    );
    const placeName = localizePlace(place, language).name;
    const context = { placeName, formatter, isExact, deviceTimezone };
    const requests = plan.map(planned => createPlannedRequest(planned, context));
    return includesTest
      ? [createTestRequest(clock.getNow() + TEST_DELAY_MS, context), ...requests]
      : requests;
  }
}

/** The screens and the background event share one scheduler, and so one queue. */
export const getReminderScheduler = memoizeByOwner(
  (services: AppServices) => new ReminderScheduler(services),
);

/** The entry point calls this, because Android starts the background event without any screen. */
export function registerBackgroundSynchronization(services: AppServices): void {
  services.notifier.setBackgroundDeliveryHandler(getReminderScheduler(services).synchronize);
}
