import { CITIES, createPlan } from '../../../test/factories/calendar';
import type { Place } from '../../domain/place';
import { createTimeFormatter } from '../../i18n/timeFormatter';
import { createPlannedRequest } from './createRequests';

const { helsinki, newYork, paris } = CITIES;

function getFirstRequest(place: Place, ...planArguments: [string, object, boolean?]) {
  return createPlannedRequest(createPlan(place, ...planArguments)[0]!, {
    placeName: place.name,
    formatter: createTimeFormatter('en', place.timezone, true),
    isExact: true,
    deviceTimezone: 'UTC',
  });
}

test("the text states the event's time, weekday and place", () => {
  expect(getFirstRequest(newYork, '2027-01-15T09:00-05:00', { mincha: 10 })).toMatchObject({
    title: 'Mincha from 12:30',
    body: 'Friday, 15 January · New York · until 16:53',
    isTimeSensitive: false,
  });
});

test('the last call for Mincha states sunset', () => {
  const request = getFirstRequest(newYork, '2027-01-17T09:00-05:00', { mincha: 30 }, true);

  expect(request.title).toBe('Mincha until 16:55');
});

test('candle lighting is time-sensitive and opens its day', () => {
  expect(getFirstRequest(newYork, '2027-01-15T09:00-05:00', { candles: 30 })).toMatchObject({
    title: 'Candle lighting at 16:35',
    isTimeSensitive: true,
    channelId: 'shabbat',
    targetDate: '2027-01-15',
  });
});

test('a second-night lighting says "after" and uses the silent channel', () => {
  expect(getFirstRequest(paris, '2028-04-11T09:00+02:00', { candles: 30 })).toMatchObject({
    title: expect.stringMatching(/^Candle lighting after/),
    body: expect.stringContaining('from an existing flame'),
    channelId: 'silent',
  });
});

test("the end of Shabbat before Tisha B'Av is not called havdalah", () => {
  const request = getFirstRequest(paris, '2029-07-21T09:00+02:00', { havdalah: 0 });

  expect(request.title).toMatch(/^Shabbat ends at/);
});

test('a havdalah at solar midnight names Sunday and opens Saturday', () => {
  expect(getFirstRequest(helsinki, '2027-06-19T09:00+03:00', { havdalah: 0 })).toMatchObject({
    body: 'Sunday, 20 June · Helsinki · solar midnight',
    targetDate: '2027-06-19',
  });
});
