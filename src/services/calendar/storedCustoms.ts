import type { LightingCustom } from '../../domain/calendar/lightingCustom';
import {
  DEFAULT_LIGHTING_OFFSET_MINUTES,
  getDefaultCalendarSettings,
  type CalendarSettings,
} from '../../domain/calendar/settings';
import type { Movement } from '../../domain/movement';
import { defineValue } from '../storage/definitions';

export interface StoredCustoms {
  lightingOffsetMinutes: number;
  /** The local custom that the user last accepted or declined. */
  answeredLightingCustomId: LightingCustom['id'];
  /** Null follows the Place and the movement. */
  hasSecondFestivalDay: boolean | null;
}

export const storedCustoms = defineValue<StoredCustoms>({
  name: 'calendarCustoms',
  defaultValue: {
    lightingOffsetMinutes: DEFAULT_LIGHTING_OFFSET_MINUTES,
    answeredLightingCustomId: 'standard',
    hasSecondFestivalDay: null,
  },
});

export function resolveCalendarSettings(
  customs: StoredCustoms,
  isIsrael: boolean,
  movement: Movement,
): CalendarSettings {
  const defaults = getDefaultCalendarSettings(isIsrael, movement === 'reform');
  return {
    lightingOffsetMinutes: customs.lightingOffsetMinutes,
    hasSecondFestivalDay: customs.hasSecondFestivalDay ?? defaults.hasSecondFestivalDay,
  };
}
