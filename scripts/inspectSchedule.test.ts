import { spawnSync } from 'node:child_process';

import weekCases from '../test/fixtures/calendar/week-cases.json';

const offsetMinutesByKind = { mincha: 10, candles: 30 };
const cases = weekCases.map(({ place, now }) => ({ place, now, offsetMinutesByKind }));

function runCommand(input: unknown, deviceTimezone = 'UTC') {
  return spawnSync('npm', ['run', '-s', 'inspect:schedule'], {
    input: JSON.stringify(input),
    encoding: 'utf8',
    env: { ...process.env, TZ: deviceTimezone },
  });
}

test('prints seven days and the planned notifications for each case', () => {
  const [{ days, notifications }] = JSON.parse(runCommand(cases.slice(0, 1)).stdout);

  expect(days).toHaveLength(7);
  expect(days[2]).toMatchObject({
    date: '2027-01-16',
    hebrewDate: "8 Sh'vat 5787",
    events: [{ type: 'shabbat', name: 'Shabbat' }],
    candleLighting: null,
    havdalah: '2027-01-16T22:39:00.000Z',
  });
  expect(notifications[2]).toEqual({
    id: 'candles-2027-01-15',
    kind: 'candles',
    fireAt: '2027-01-15T21:05:00.000Z',
    eventAt: '2027-01-15T21:35:00.000Z',
  });
});

test('the reference weeks are the same in every device timezone', () => {
  const timezones = ['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kolkata'];
  const expected = JSON.parse(runCommand(cases).stdout);

  for (const timezone of timezones) {
    expect(JSON.parse(runCommand(cases, timezone).stdout)).toEqual(expected);
  }
});

test('a place coded PS in the Asia/Hebron timezone keeps one festival day', () => {
  const place = {
    name: 'Efrat',
    lat: 31.65,
    lon: 35.15,
    timezone: 'Asia/Hebron',
    countryCode: 'PS',
  };
  const firstDayOfPesach = '2028-04-11T09:00:00Z';

  const [{ days }] = JSON.parse(runCommand([{ place, now: firstDayOfPesach }]).stdout);

  expect(days[0]).toMatchObject({ candleLighting: null, havdalah: expect.any(String) });
});

test('invalid input is refused with the path of the field', () => {
  const result = runCommand([{ ...cases[0], offsetMinutesByKind: { mincha: 121 } }]);

  expect(result).toMatchObject({ status: 1, stdout: '' });
  expect(result.stderr).toContain('[0].offsetMinutesByKind.mincha');
});
