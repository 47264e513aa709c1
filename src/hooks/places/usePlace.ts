import type { Place } from '../../domain/place';
import { storedPlace } from '../../services/places/storedPlace';
import { useStoredValue } from '../storage/useStoredValue';

/** Returns null until the user has completed the Location step. */
export function usePlace(): Place | null {
  const [place] = useStoredValue(storedPlace);
  return place;
}
