import { proposeDevicePlace } from './proposeDevicePlace';

const WINTER_DAY = Date.parse('2027-01-15T12:00:00Z');
const PARIS = { lat: 48.86, lon: 2.35 };
const PHOENIX = { lat: 33.45, lon: -112.07 };

test("offers no choice when the city's timezone always shows the device's time", () => {
  expect(proposeDevicePlace(PARIS, 'Europe/Berlin', WINTER_DAY)).toMatchObject({
    timezone: 'Europe/Berlin',
    alternativeTimezone: null,
  });
});

test("offers the city's timezone when it differs only in summer", () => {
  expect(proposeDevicePlace(PHOENIX, 'America/Denver', WINTER_DAY)).toMatchObject({
    timezone: 'America/Denver',
    alternativeTimezone: 'America/Phoenix',
  });
});

test("uses the city's timezone when the device's is not an IANA name", () => {
  expect(proposeDevicePlace(PARIS, 'GMT+02:00', WINTER_DAY)).toMatchObject({
    timezone: 'Europe/Paris',
    alternativeTimezone: null,
  });
});

test("uses the city's timezone when the device's would put Shabbat on the wrong local day", () => {
  expect(proposeDevicePlace(PHOENIX, 'Australia/Sydney', WINTER_DAY)).toMatchObject({
    timezone: 'America/Phoenix',
    alternativeTimezone: null,
  });
});

test("keeps the device's timezone on an island that is a day ahead of its longitude", () => {
  const tokelau = { lat: -9.38, lon: -171.22 };

  expect(proposeDevicePlace(tokelau, 'Pacific/Fakaofo', WINTER_DAY).timezone).toBe(
    'Pacific/Fakaofo',
  );
});
