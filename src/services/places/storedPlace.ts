import type { Place } from '../../domain/place';
import { defineValue } from '../storage/definitions';

export const storedPlace = defineValue<Place | null>({ name: 'place', defaultValue: null });
