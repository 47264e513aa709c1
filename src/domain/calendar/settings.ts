export const DEFAULT_LIGHTING_OFFSET_MINUTES = 18;
export const MIN_LIGHTING_OFFSET_MINUTES = 15;
export const MAX_LIGHTING_OFFSET_MINUTES = 40;

/** The customs that change the computed calendar. */
export interface CalendarSettings {
  /** Minutes before sunset at which candles are lit. */
  lightingOffsetMinutes: number;
  hasSecondFestivalDay: boolean;
}

export function getDefaultCalendarSettings(isIsrael: boolean, isReform = false): CalendarSettings {
  return {
    lightingOffsetMinutes: DEFAULT_LIGHTING_OFFSET_MINUTES,
    hasSecondFestivalDay: !isIsrael && !isReform,
  };
}
