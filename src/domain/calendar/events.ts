import type calendarMessages from '../../i18n/locales/en/calendar.json';

/** Every event has a translated name. */
export type EventId = keyof typeof calendarMessages.events;

export type ParashahName = keyof typeof calendarMessages.parashot;

export type EventType = 'holiday' | 'shabbat' | 'rosh_chodesh' | 'fast';

export type HebrewMonth = keyof typeof calendarMessages.months;

export interface CalendarEvent {
  type: EventType;
  id: EventId;
  /** The position in a festival of several days, from 1. */
  dayNumber?: number;
  /** The month that a Rosh Chodesh opens. */
  month?: HebrewMonth;
}

function createHoliday(id: EventId, dayNumber?: number): CalendarEvent {
  return { type: 'holiday', id, dayNumber };
}

/**
 * The events that the calendar shows, by hebcal's description. Descriptions that are
 * absent here (Yom Kippur Katan, BeHaB, Israeli civic days) are not shown.
 */
export const EVENT_BY_DESCRIPTION: Readonly<Record<string, CalendarEvent>> = {
  'Erev Rosh Hashana': createHoliday('erevRoshHashanah'),
  'Rosh Hashana II': createHoliday('roshHashanah', 2),
  'Erev Yom Kippur': createHoliday('erevYomKippur'),
  'Yom Kippur': createHoliday('yomKippur'),
  'Erev Sukkot': createHoliday('erevSukkot'),
  'Sukkot I': createHoliday('sukkot', 1),
  'Sukkot II': createHoliday('sukkot', 2),
  'Sukkot VII (Hoshana Raba)': createHoliday('hoshanaRabbah'),
  'Shmini Atzeret': createHoliday('sheminiAtzeret'),
  'Simchat Torah': createHoliday('simchatTorah'),
  Sigd: createHoliday('sigd'),
  'Chanukah: 1 Candle': createHoliday('erevChanukah'),
  'Tu BiShvat': createHoliday('tuBishvat'),
  'Purim Katan': createHoliday('purimKatan'),
  Purim: createHoliday('purim'),
  'Shushan Purim': createHoliday('shushanPurim'),
  'Purim Meshulash': createHoliday('purimMeshulash'),
  'Erev Pesach': createHoliday('erevPesach'),
  'Pesach I': createHoliday('pesach', 1),
  'Pesach II': createHoliday('pesach', 2),
  'Pesach VII': createHoliday('pesach', 7),
  'Pesach VIII': createHoliday('pesach', 8),
  'Yom HaShoah': createHoliday('yomHashoah'),
  'Yom HaZikaron': createHoliday('yomHazikaron'),
  "Yom HaAtzma'ut": createHoliday('yomHaatzmaut'),
  'Pesach Sheni': createHoliday('pesachSheni'),
  'Lag BaOmer': createHoliday('lagBaomer'),
  'Yom Yerushalayim': createHoliday('yomYerushalayim'),
  'Erev Shavuot': createHoliday('erevShavuot'),
  Shavuot: createHoliday('shavuot'),
  'Shavuot I': createHoliday('shavuot', 1),
  'Shavuot II': createHoliday('shavuot', 2),
  "Tu B'Av": createHoliday('tuBeav'),

  'Tzom Gedaliah': { type: 'fast', id: 'tzomGedaliah' },
  "Asara B'Tevet": { type: 'fast', id: 'asaraBetevet' },
  "Ta'anit Esther": { type: 'fast', id: 'taanitEsther' },
  "Ta'anit Bechorot": { type: 'fast', id: 'taanitBechorot' },
  'Tzom Tammuz': { type: 'fast', id: 'tzomTammuz' },
  "Tish'a B'Av": { type: 'fast', id: 'tishaBeav' },
  "Tish'a B'Av (observed)": { type: 'fast', id: 'tishaBeav' },

  'Shabbat Shuva': { type: 'shabbat', id: 'shabbatShuvah' },
  'Shabbat Shirah': { type: 'shabbat', id: 'shabbatShirah' },
  'Shabbat Shekalim': { type: 'shabbat', id: 'shabbatShekalim' },
  'Shabbat Zachor': { type: 'shabbat', id: 'shabbatZachor' },
  'Shabbat Parah': { type: 'shabbat', id: 'shabbatParah' },
  'Shabbat HaChodesh': { type: 'shabbat', id: 'shabbatHachodesh' },
  'Shabbat HaGadol': { type: 'shabbat', id: 'shabbatHagadol' },
  'Shabbat Chazon': { type: 'shabbat', id: 'shabbatChazon' },
  'Shabbat Nachamu': { type: 'shabbat', id: 'shabbatNachamu' },
};

export function hasEvent(events: readonly CalendarEvent[], id: EventId): boolean {
  return events.some(event => event.id === id);
}
