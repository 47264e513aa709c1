import { isKnownTimezone } from '../calendar/timezone';
import table from './cityTable.generated.json';
import { findNearestCity } from './findNearestCity';

test.each([
  ['Paris', 48.863, 2.287, 'Europe/Paris'],
  ['Sarcelles', 48.99, 2.378, 'Europe/Paris'],
  ['Monsey', 41.115, -74.06, 'America/New_York'],
  ['Chicago', 41.94, -87.66, 'America/Chicago'],
  ['Jerusalem', 31.79, 35.19, 'Asia/Jerusalem'],
  ['Bnei Brak', 32.085, 34.835, 'Asia/Jerusalem'],
])('names %s at %d, %d', (expectedName, lat, lon, timezone) => {
  const city = findNearestCity(table, { lat, lon }, timezone);

  expect(city).toMatchObject({ names: { en: expectedName }, timezone, isDistant: false });
});

test('decodes French and Hebrew names', () => {
  const city = findNearestCity(table, { lat: 32.81, lon: 34.99 }, 'Asia/Jerusalem');

  expect(city.names).toEqual({ en: 'Haifa', fr: 'Haïfa', he: 'חיפה' });
});

test('Efrat keeps the Israel schedule and timezone', () => {
  const city = findNearestCity(table, { lat: 31.654, lon: 35.15 }, 'Asia/Jerusalem');

  expect(city).toMatchObject({ isIsrael: true, timezone: 'Asia/Jerusalem' });
});

test("at a border, prefers the side of the device's timezone", () => {
  const betweenEilatAndAqaba = { lat: 29.54, lon: 34.985 };

  expect(findNearestCity(table, betweenEilatAndAqaba, 'Asia/Jerusalem').isIsrael).toBe(true);
  expect(findNearestCity(table, betweenEilatAndAqaba, 'Asia/Amman').isIsrael).toBe(false);
});

test("returns the city's timezone when the device's is from elsewhere", () => {
  const city = findNearestCity(table, { lat: 31.78, lon: 35.21 }, 'America/New_York');

  expect(city).toMatchObject({ isIsrael: true, timezone: 'Asia/Jerusalem' });
});

test('marks a city that is far from the coordinates', () => {
  expect(findNearestCity(table, { lat: 45, lon: -40 }, 'UTC').isDistant).toBe(true);
});

test('the calendar knows every timezone of the table', () => {
  expect(table.filter(({ timezone }) => !isKnownTimezone(timezone))).toEqual([]);
});
