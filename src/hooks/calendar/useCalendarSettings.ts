import { useMemo } from 'react';

import { resolveCalendarSettings, storedCustoms } from '../../services/calendar/storedCustoms';
import { usePreferences } from '../account/usePreferences';
import { usePlace } from '../places/usePlace';
import { useStoredValue } from '../storage/useStoredValue';

/** The setters reject when the write fails. */
export function useCalendarSettings() {
  const [customs, setCustoms] = useStoredValue(storedCustoms);
  const place = usePlace();
  const { movement } = usePreferences();
  const isIsrael = place?.isIsrael ?? false;
  const settings = useMemo(
    () => resolveCalendarSettings(customs, isIsrael, movement),
    [customs, isIsrael, movement],
  );

  function setLightingOffset(lightingOffsetMinutes: number): Promise<void> {
    return setCustoms(stored => ({ ...stored, lightingOffsetMinutes }));
  }

  /** Choosing the default makes the setting follow the Place and the movement again. */
  function setSecondFestivalDay(isKept: boolean): Promise<void> {
    const defaults = resolveCalendarSettings(storedCustoms.defaultValue, isIsrael, movement);
    const hasSecondFestivalDay = isKept === defaults.hasSecondFestivalDay ? null : isKept;
    return setCustoms(stored => ({ ...stored, hasSecondFestivalDay }));
  }

  return { settings, setLightingOffset, setSecondFestivalDay };
}
