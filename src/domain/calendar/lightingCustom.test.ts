import { getLightingCustom } from './lightingCustom';

test.each([
  ['the Old City', 31.7767, 35.2345],
  ['Gilo', 31.7317, 35.1865],
  ['Neve Yaakov', 31.8411, 35.2425],
  ['Har Nof', 31.7857, 35.1741],
])("Jerusalem's custom is not lost for coordinates in %s", (_name, lat, lon) => {
  expect(getLightingCustom({ lat, lon })).toEqual({ id: 'jerusalem', offsetMinutes: 40 });
});

test.each([
  ['Haifa', 32.8184, 34.9885, 30],
  ["Zikhron Ya'akov", 32.5707, 34.9517, 30],
  ['Beit Shemesh', 31.7456, 34.9867, 18],
  ['Paris', 48.8534, 2.3488, 18],
])('the custom of %s (%d, %d) is %d minutes', (_name, lat, lon, expected) => {
  expect(getLightingCustom({ lat, lon }).offsetMinutes).toBe(expected);
});
