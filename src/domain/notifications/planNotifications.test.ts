import {
  ALL_KINDS_AT_DEFAULTS,
  CITIES,
  createPlan,
  getDay,
} from '../../../test/factories/calendar';
import { DAY_MS, MINUTE_MS } from '../calendar/instant';
import type { PlannedNotification } from './planNotifications';

const { jerusalem, longyearbyen, losAngeles, newYork, stPetersburg, tromso } = CITIES;
const THURSDAY_MORNING = '2027-01-14T09:00-05:00';

function findById(plan: PlannedNotification[], id: string) {
  return plan.find(notification => notification.id === id);
}

function listIds(plan: PlannedNotification[], count: number) {
  return plan.slice(0, count).map(notification => notification.id);
}

test('nothing is planned while every kind is off', () => {
  expect(createPlan(newYork, THURSDAY_MORNING, {})).toEqual([]);
});

test('an alert fires its offset before the start of the prayer window', () => {
  const [alert] = createPlan(newYork, THURSDAY_MORNING, { mincha: 10 });
  const start = getDay(newYork, '2027-01-14').prayers[1]!.start!;

  expect(alert).toMatchObject({ eventAt: start, fireAt: start - 10 * MINUTE_MS });
});

test('Mincha can count back from sunset', () => {
  const [alert] = createPlan(newYork, THURSDAY_MORNING, { mincha: 30 }, true);

  expect(alert!.fireAt).toBe(getDay(newYork, '2027-01-14').times.sunset! - 30 * MINUTE_MS);
});

test("prayer alerts pause from Friday's Maariv through Saturday's Mincha", () => {
  expect(listIds(createPlan(newYork, '2027-01-15T09:00-05:00', ALL_KINDS_AT_DEFAULTS), 5)).toEqual([
    'mincha-2027-01-15',
    'candles-2027-01-15',
    'maariv-2027-01-16',
    'havdalah-2027-01-16',
    'shacharit-2027-01-17',
  ]);
});

test("Saturday night's Maariv waits for havdalah", () => {
  const alert = findById(
    createPlan(newYork, THURSDAY_MORNING, { maariv: 45 }),
    'maariv-2027-01-16',
  );

  expect(alert).toMatchObject({
    fireAt: getDay(newYork, '2027-01-16').havdalah?.at,
    isSilent: false,
  });
});

test('all three lightings of a three-day period are planned, and only the first sounds', () => {
  const plan = createPlan(jerusalem, '2028-09-20T09:00+03:00', { candles: 0 });

  expect(plan.slice(0, 3)).toMatchObject([
    { id: 'candles-2028-09-20', isSilent: false },
    { id: 'candles-2028-09-21', isSilent: true },
    { id: 'candles-2028-09-22', isSilent: true },
  ]);
});

test('a havdalah alert is silent only when it fires before the end of Shabbat', () => {
  expect(createPlan(newYork, THURSDAY_MORNING, { havdalah: 1 })[0]!.isSilent).toBe(true);
  expect(createPlan(newYork, THURSDAY_MORNING, { havdalah: 0 })[0]!.isSilent).toBe(false);
});

test('prayer alerts continue on Chol HaMoed in Israel', () => {
  const plan = createPlan(jerusalem, '2028-04-12T05:00+03:00', { shacharit: 0 });

  expect(plan[0]!.id).toBe('shacharit-2028-04-12');
});

test('an alert is dropped once its offset puts it in the past', () => {
  const plan = createPlan(losAngeles, '2027-01-15T16:30-08:00', { candles: 30 });

  expect(plan[0]!.id).toBe('candles-2027-01-22');
});

test("yesterday's havdalah is planned while it is ahead", () => {
  const plan = createPlan(stPetersburg, '2027-07-18T00:05+03:00', { havdalah: 0 });

  expect(plan[0]!.id).toBe('havdalah-2027-07-17');
});

test('in the polar night, prayer alerts pause from solar noon on Friday to solar midnight', () => {
  const plan = createPlan(tromso, '2027-12-09T09:00+01:00', ALL_KINDS_AT_DEFAULTS);

  expect(plan.slice(0, 3)).toMatchObject([
    { id: 'maariv-2027-12-09' },
    { id: 'havdalah-2027-12-11', isSilent: true },
    { id: 'maariv-2027-12-12' },
  ]);
});

test('only the renewal reminder is planned when no time occurs for 90 days', () => {
  const plan = createPlan(longyearbyen, '2027-05-01T12:00Z', ALL_KINDS_AT_DEFAULTS);

  expect(listIds(plan, 64)).toEqual(['renewal-2027-07-29']);
});

test('weekly alerts are planned for 90 days', () => {
  const plan = createPlan(newYork, THURSDAY_MORNING, { candles: 30 });

  expect(plan.at(-1)!.id).toBe('candles-2027-04-09');
});

test('with all five kinds on, alerts last at least 18 days from any day of the year', () => {
  for (let dayIndex = 0; dayIndex < 365; dayIndex += 5) {
    const now = Date.UTC(2027, 0, 1) + dayIndex * DAY_MS;
    const plan = createPlan(jerusalem, new Date(now).toISOString(), ALL_KINDS_AT_DEFAULTS);

    expect(plan).toHaveLength(64);
    expect(plan.at(-1)!.fireAt - now).toBeGreaterThan(18 * DAY_MS);
  }
});
