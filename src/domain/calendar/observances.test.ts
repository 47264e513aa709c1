import { CITIES, getDay, toLocalTime } from '../../../test/factories/calendar';

const { jerusalem, london, newYork, paris } = CITIES;

describe('fasts', () => {
  test('a minor fast runs from dawn to nightfall', () => {
    const { fast, times } = getDay(paris, '2027-07-22');

    expect(fast).toMatchObject({ start: times.dawn, end: times.nightfall });
  });

  test('Yom Kippur starts at the candle lighting of its eve', () => {
    const eve = getDay(newYork, '2027-10-10');
    const { fast, havdalah } = getDay(newYork, '2027-10-11');

    expect(eve.fastTonight?.start).toBe(eve.candleLighting?.at);
    expect(fast).toMatchObject({ start: eve.candleLighting?.at, end: havdalah?.at });
  });

  test("Tisha B'Av starts at the previous sunset and is not a rest day", () => {
    expect(getDay(paris, '2027-08-12')).toMatchObject({
      isRestDay: false,
      fast: { start: getDay(paris, '2027-08-11').times.sunset, startsOnPreviousEvening: true },
    });
  });

  test("havdalah over wine follows a Tisha B'Av that starts on Saturday night", () => {
    expect(getDay(paris, '2029-07-21')).toMatchObject({
      fast: null,
      havdalah: { isPostponedByFast: true },
    });
    expect(getDay(paris, '2029-07-22')).toMatchObject({
      fast: { isFollowedByHavdalah: true },
      havdalah: null,
    });
  });
});

describe('chametz', () => {
  test('Erev Pesach has deadlines at hours 4 and 5', () => {
    const { chametzDeadlines, prayers } = getDay(jerusalem, '2027-04-21');

    expect(chametzDeadlines[0]).toEqual({ action: 'eat', hour: 4, at: prayers[0]!.end });
    expect(chametzDeadlines[1]!.action).toBe('burn');
    expect(toLocalTime(chametzDeadlines[1]!.at, jerusalem)).toBe('2027-04-21 11:32');
  });

  test('chametz is burned on Friday when Erev Pesach is Shabbat', () => {
    const listActions = (date: string) => getDay(paris, date).chametzDeadlines.map(d => d.action);

    expect(listActions('2025-04-11')).toEqual(['burn']);
    expect(listActions('2025-04-12')).toEqual(['eat', 'nullify']);
  });
});

test.each([
  ['Wednesday before Thursday and Friday', newYork, '2027-04-21', true],
  ['Wednesday before a one-day festival', jerusalem, '2027-04-21', false],
  ['Thursday before a Friday festival', jerusalem, '2027-06-10', true],
  ['Thursday that is itself Yom Tov', newYork, '2027-04-22', false],
  ['Friday before Shabbat and a Sunday festival', london, '2029-05-18', false],
])('eruv tavshilin on a %s', (_name, place, date, expected) => {
  expect(getDay(place, date).needsEruvTavshilin).toBe(expected);
});

test.each([
  ['2027-04-21', null],
  ['2027-04-22', 1],
  ['2027-06-09', 49],
  ['2027-06-10', null],
])('the Omer count on the evening of %s is %s', (date, expected) => {
  expect(getDay(paris, date).omerCountTonight).toBe(expected);
});

test.each([
  ['2027-12-23', null],
  ['2027-12-24', 1],
  ['2027-12-31', 8],
  ['2028-01-01', null],
])('the Chanukah candle count on the evening of %s is %s', (date, expected) => {
  expect(getDay(paris, date).chanukahCandleCountTonight).toBe(expected);
});
