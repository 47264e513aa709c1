import { useMemo } from 'react';

import { useLanguage } from '../../contexts/LanguageContext';
import { localizePlace, type Place } from '../../domain/place';
import { storedPlace } from '../../services/places/storedPlace';
import { useStoredValue } from '../storage/useStoredValue';

/** Returns the Place, named in the app's language, or null before the Location step. */
export function usePlace(): Place | null {
  const [place] = useStoredValue(storedPlace);
  const language = useLanguage();
  return useMemo(() => place && localizePlace(place, language), [place, language]);
}
