import fc from 'fast-check';

import { planInputArbitrary, PROPERTY_OPTIONS } from '../../../test/factories/calendar';
import { addDays } from '../calendar/civilDate';
import { computeCalendarRange } from '../calendar/computeCalendarDays';
import { DAY_MS } from '../calendar/instant';
import { getDateInTimezone } from '../calendar/timezone';
import { planNotifications, type PlanInput, type PlannedNotification } from './planNotifications';
import { createPreferences, listEnabledKinds } from './preferences';

const samples = fc
  .sample(planInputArbitrary, { ...PROPERTY_OPTIONS, numRuns: 200 })
  .map(input => ({ input, plan: planNotifications(input) }));

function listAlerts(plan: PlannedNotification[]) {
  return plan.filter(notification => notification.kind !== 'renewal');
}

/** One interval per rest day, from the previous evening, derived without the planner's code. */
function listRestIntervals({ place, settings, now }: PlanInput) {
  const firstDate = addDays(getDateInTimezone(now, place.timezone), -2);
  const days = computeCalendarRange(place, settings, firstDate, 94);
  return days.slice(1).flatMap((day, index) => {
    const eve = days[index]!;
    const start = eve.isRestDay ? eve.times.midday : (eve.candleLighting?.at ?? eve.times.midday);
    const end = day.times.sunset === null ? day.times.midnight : day.times.nightfall!;
    return day.isRestDay ? [{ start, end }] : [];
  });
}

test('a plan never exceeds 64 notifications, each with its own id', () => {
  for (const { plan } of samples) {
    expect(plan.length).toBeLessThanOrEqual(64);
    expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
  }
});

test('no notification is in the past', () => {
  for (const { input, plan } of samples) {
    expect(plan.filter(({ fireAt }) => fireAt <= input.now)).toEqual([]);
  }
});

test('the nearest alerts are kept, and they cover the next 7 days', () => {
  for (const { input, plan } of samples.slice(0, 60)) {
    const alertsOfEachKind = listEnabledKinds(input.preferences).flatMap(kind => {
      const preferences = {
        ...createPreferences({ [kind]: input.preferences[kind].offsetMinutes }),
        isMinchaBeforeSunset: input.preferences.isMinchaBeforeSunset,
      };
      return listAlerts(planNotifications({ ...input, preferences }));
    });
    const expectedTimes = alertsOfEachKind.map(({ fireAt }) => fireAt).sort((a, b) => a - b);

    expect(listAlerts(plan).map(({ fireAt }) => fireAt)).toEqual(expectedTimes.slice(0, 63));
    expect(expectedTimes[63] ?? Infinity).toBeGreaterThan(input.now + 7 * DAY_MS);
  }
});

test('no prayer alert or renewal reminder fires inside a suppression interval', () => {
  for (const { input, plan } of samples) {
    const intervals = listRestIntervals(input);
    const violations = plan
      .filter(({ kind }) => kind !== 'candles' && kind !== 'havdalah')
      .filter(({ fireAt }) => intervals.some(({ start, end }) => start <= fireAt && fireAt < end));

    expect(violations).toEqual([]);
  }
});

test('one renewal reminder fires before the alerts run out', () => {
  for (const { plan } of samples.filter(sample => sample.plan.length > 20)) {
    expect(plan.length - listAlerts(plan).length).toBe(1);
    expect(plan.at(-1)!.kind).not.toBe('renewal');
  }
});
