import fc from 'fast-check';

import {
  createRequest,
  planInputArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/factories/calendar';
import { FakeNotifier } from '../../../test/fakes/fakeNotifier';
import { HOUR_MS, MINUTE_MS } from '../calendar/instant';
import type { NotificationRequest } from './notificationRequest';
import { planNotifications, type PlanInput } from './planNotifications';
import { syncNotifications } from './syncNotifications';

const NOW = Date.UTC(2027, 1, 4, 9);
const first = createRequest({ id: 'first', fireAt: NOW + HOUR_MS });
const second = createRequest({ id: 'second', fireAt: NOW + 2 * HOUR_MS });

function sync(notifier: FakeNotifier, requests: NotificationRequest[], now = NOW) {
  const deviceTimezone = requests[0]?.deviceTimezone ?? 'Europe/Paris';
  return syncNotifications({ notifier, requests, deviceTimezone, getNow: () => now });
}

async function createNotifierWith(requests: NotificationRequest[], now = NOW) {
  const notifier = new FakeNotifier();
  await sync(notifier, requests, now);
  notifier.calls = [];
  return notifier;
}

async function listPendingIds(notifier: FakeNotifier) {
  return (await notifier.pending()).map(request => request.id);
}

function planRequests(input: PlanInput) {
  return planNotifications(input).map(({ id, kind, fireAt, isSilent }) =>
    createRequest({ id, kind, fireAt, isSilent }),
  );
}

test('only the difference is changed', async () => {
  const third = createRequest({ id: 'third', fireAt: NOW + 3 * HOUR_MS });
  const notifier = await createNotifierWith([first, second]);

  await sync(notifier, [second, third]);

  expect(notifier.calls).toEqual([
    { method: 'cancel', id: 'first' },
    { method: 'schedule', id: 'third' },
  ]);
});

test.each([{ body: 'Jeudi à Paris' }, { deviceTimezone: 'Asia/Jerusalem' }, { isExact: false }])(
  'a request is replaced when it changes to %j',
  async change => {
    const notifier = await createNotifierWith([first]);

    await sync(notifier, [{ ...first, ...change }]);

    expect(await notifier.pending()).toEqual([{ ...first, ...change }]);
  },
);

test('a failed call is reported and does not abort the rest', async () => {
  const notifier = new FakeNotifier();
  notifier.shouldFail = call => call.id === 'first';

  const { errors } = await sync(notifier, [first, second]);

  expect(errors).toHaveLength(1);
  expect(await listPendingIds(notifier)).toEqual(['second']);
});

test('a request whose time passes during the run is skipped', async () => {
  const notifier = new FakeNotifier();
  const getNow = () => (notifier.calls.length === 0 ? NOW : second.fireAt);

  await syncNotifications({ notifier, requests: [first, second], deviceTimezone: 'UTC', getNow });

  expect(notifier.calls).toEqual([{ method: 'schedule', id: 'first' }]);
});

test('an alert that is due but not yet delivered is left pending', async () => {
  const notifier = await createNotifierWith([first, second]);

  await sync(notifier, [second], first.fireAt + MINUTE_MS);

  expect(notifier.calls).toEqual([]);
});

test('an alert that is an hour overdue is cancelled', async () => {
  const notifier = await createNotifierWith([first]);

  await sync(notifier, [], first.fireAt + HOUR_MS);

  expect(await notifier.pending()).toEqual([]);
});

test('the test notification displaces the farthest alert and survives the next run', async () => {
  const alerts = Array.from({ length: 64 }, (_, index) =>
    createRequest({ id: `alert-${index}`, fireAt: NOW + (index + 1) * HOUR_MS }),
  );
  const notifier = await createNotifierWith(alerts);

  await sync(notifier, [
    createRequest({ id: 'test', kind: 'test', fireAt: NOW + 5000 }),
    ...alerts,
  ]);
  await sync(notifier, alerts);

  expect(notifier.calls).toEqual([
    { method: 'cancel', id: 'alert-63' },
    { method: 'schedule', id: 'test' },
  ]);
});

describe('for any place, date and offsets', () => {
  const options = { ...PROPERTY_OPTIONS, numRuns: 40 };

  test('a second synchronization makes no calls', async () => {
    const property = fc.asyncProperty(planInputArbitrary, async input => {
      const notifier = await createNotifierWith(planRequests(input), input.now);

      await sync(notifier, planRequests(input), input.now);

      expect(notifier.calls).toEqual([]);
    });
    await fc.assert(property, options);
  });

  test('an interrupted synchronization is repaired by the next', async () => {
    const property = fc.asyncProperty(
      planInputArbitrary,
      planInputArbitrary,
      fc.nat(100),
      async (oldInput, input, successCount) => {
        const oldRequests = planRequests({ ...oldInput, now: input.now });
        const requests = planRequests(input);
        const notifier = await createNotifierWith(oldRequests, input.now);
        notifier.shouldFail = () => notifier.calls.length > successCount;
        await sync(notifier, requests, input.now);

        notifier.shouldFail = () => false;
        await sync(notifier, requests, input.now);

        expect(new Set(await notifier.pending())).toEqual(new Set(requests));
      },
    );
    await fc.assert(property, options);
  });

  test('alarms do not leak on repeated rescheduling, even when cancellations fail', async () => {
    const inputsArbitrary = fc.array(planInputArbitrary, { minLength: 3, maxLength: 4 });
    const property = fc.asyncProperty(inputsArbitrary, async inputs => {
      const notifier = new FakeNotifier();
      notifier.shouldFail = call => call.method === 'cancel' && notifier.calls.length % 5 === 0;

      for (const input of inputs) {
        await sync(notifier, planRequests(input), input.now);
      }

      expect(notifier.peakPendingCount).toBeLessThanOrEqual(64);
    });
    await fc.assert(property, options);
  });
});
