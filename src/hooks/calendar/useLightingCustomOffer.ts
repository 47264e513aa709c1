import { useEffect } from 'react';

import { getLightingCustom, type LightingCustom } from '../../domain/calendar/lightingCustom';
import { storedCustoms } from '../../services/calendar/storedCustoms';
import { usePlace } from '../places/usePlace';
import { useStoredValue } from '../storage/useStoredValue';

interface LightingCustomOffer {
  /** The custom of the stored Place. */
  custom: LightingCustom;
  currentOffsetMinutes: number;
  /** The Place has another custom than the previous one, and the user's offset differs from it. */
  isOffered: boolean;
  answerOffer: (isAccepted: boolean) => Promise<void>;
}

export function useLightingCustomOffer(): LightingCustomOffer {
  const place = usePlace();
  const [customs, setCustoms] = useStoredValue(storedCustoms);
  const custom = getLightingCustom(place);
  const isUnanswered = custom.id !== customs.answeredLightingCustomId;
  const isAlreadyFollowed = custom.offsetMinutes === customs.lightingOffsetMinutes;

  // Recording a custom that needs no answer keeps a later change of offset from raising its offer.
  useEffect(() => {
    if (isUnanswered && isAlreadyFollowed) {
      void setCustoms(stored => ({ ...stored, answeredLightingCustomId: custom.id }));
    }
  }, [isUnanswered, isAlreadyFollowed, custom.id, setCustoms]);

  return {
    custom,
    currentOffsetMinutes: customs.lightingOffsetMinutes,
    isOffered: isUnanswered && !isAlreadyFollowed,
    answerOffer: isAccepted =>
      setCustoms(stored => ({
        ...stored,
        answeredLightingCustomId: custom.id,
        lightingOffsetMinutes: isAccepted ? custom.offsetMinutes : stored.lightingOffsetMinutes,
      })),
  };
}
