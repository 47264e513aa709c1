import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Place } from '../../domain/place';
import { storedPlace } from '../../services/places/storedPlace';
import { useStoredValue } from '../storage/useStoredValue';

export function useSavePlace(): UseMutationResult<void, Error, Place> {
  const [, setPlace] = useStoredValue(storedPlace);
  return useMutation({ mutationFn: (place: Place) => setPlace(place) });
}
