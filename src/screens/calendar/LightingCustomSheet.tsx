import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useLightingCustomOffer } from '../../hooks/calendar/useLightingCustomOffer';
import { useSaveErrorHandler } from '../../hooks/reminders/useSaveErrorHandler';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** iOS cannot present a sheet while the Location screen, or a sheet of it, is still closing. */
const PRESENTATION_DELAY_MS = 500;

/** Offers the local candle-lighting custom after a change of Place. */
export function LightingCustomSheet() {
  const { t } = useTranslation('calendar');
  const { custom, currentOffsetMinutes, isOffered, answerOffer } = useLightingCustomOffer();
  const handleSaveError = useSaveErrorHandler();
  const isDue = useIsFocused() && isOffered;
  const isVisible = useDebouncedValue(isDue, PRESENTATION_DELAY_MS) && isDue;
  const minutes = custom.offsetMinutes;
  const declineOffer = () => answerOffer(false).catch(handleSaveError);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('custom.title', { minutes })}
      message={
        custom.id === 'standard'
          ? t('custom.standardMessage')
          : t('custom.cityMessage', { city: t(`custom.cities.${custom.id}`) })
      }
      onClose={declineOffer}
    >
      <Button
        label={t('custom.accept', { minutes })}
        onPress={() => answerOffer(true).catch(handleSaveError)}
        className="mt-2"
      />
      <Button
        label={t('custom.decline', { minutes: currentOffsetMinutes })}
        variant="secondary"
        onPress={declineOffer}
      />
    </Sheet>
  );
}
