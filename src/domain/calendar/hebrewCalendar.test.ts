import { listDates } from './civilDate';
import { EVENT_BY_DESCRIPTION } from './events';
import { formatHebrewNumeral, getHebrewDay, getParashah } from './hebrewCalendar';

function listEventIds(date: string, hasSecondFestivalDay = true) {
  return getHebrewDay(date, hasSecondFestivalDay).events.map(event => event.id);
}

test('every listed description is one that hebcal produces', () => {
  const events = listDates('2025-01-01', 5 * 365).flatMap(date => [
    ...getHebrewDay(date, true).events,
    ...getHebrewDay(date, false).events,
  ]);

  expect(Object.values(EVENT_BY_DESCRIPTION).filter(event => !events.includes(event))).toEqual([]);
});

test('Purim is not shown in both Adars', () => {
  expect(listEventIds('2027-02-21')).toEqual(['purimKatan']);
  expect(listEventIds('2027-03-23')).toEqual(['purim']);
});

test('Chol HaMoed is not Yom Tov in Israel', () => {
  expect(getHebrewDay('2028-04-12', false)).toMatchObject({
    isYomTov: false,
    isSecondFestivalDay: true,
    events: [{ id: 'cholHamoedPesach' }],
  });
});

test('Rosh Hashanah keeps two days without the second festival day', () => {
  expect(getHebrewDay('2027-10-03', false)).toMatchObject({
    isYomTov: true,
    isSecondFestivalDay: false,
  });
});

test('Simchat Torah joins Shemini Atzeret without the second festival day', () => {
  expect(listEventIds('2028-10-12', false)).toEqual(['sheminiAtzeret', 'simchatTorah']);
  expect(listEventIds('2028-10-12', true)).toEqual(['sheminiAtzeret']);
});

test('both days of Rosh Chodesh name the new month', () => {
  const roshChodesh = [{ type: 'rosh_chodesh', id: 'roshChodesh', month: 'Adar II' }];

  expect(getHebrewDay('2027-03-09', true).events).toEqual(roshChodesh);
  expect(getHebrewDay('2027-03-10', true).events).toEqual(roshChodesh);
});

test('Yom Kippur is a holiday and a fast', () => {
  expect(getHebrewDay('2027-10-11', true).events.map(e => e.type)).toEqual(['holiday', 'fast']);
});

test('the parashah follows the Israel schedule after a Shavuot that ends on Shabbat', () => {
  expect(getParashah('2027-06-12', true)).toEqual(['Nasso']);
  expect(getParashah('2027-06-12', false)).toEqual([]);
  expect(getParashah('2027-07-17', false)).toEqual(['Chukat', 'Balak']);
});

test('Hebrew numerals avoid spelling the divine name', () => {
  expect([15, 28, 5787].map(formatHebrewNumeral)).toEqual(['ט״ו', 'כ״ח', 'תשפ״ז']);
});
