import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Language } from '../../domain/language';
import type { Place, PlaceLabel } from '../../domain/place';
import type { NearestCity } from '../../domain/places/findNearestCity';
import type { DevicePlaceProposal } from '../../domain/places/proposeDevicePlace';
import { useNow } from '../../hooks/useNow';
import { getI18n } from '../../i18n/i18n';
import { createTimeFormatter } from '../../i18n/timeFormatter';
import { formatTimezone } from './formatTimezone';
import { PlaceCard } from './PlaceCard';

interface DevicePlaceSheetProps {
  proposal: DevicePlaceProposal;
  onConfirm: (place: Place) => void;
  onClosed: () => void;
}

function createLabel({ names, isDistant }: NearestCity, language: Language): PlaceLabel {
  const name = names[language] ?? names.en;
  return {
    name: isDistant ? getI18n(language).t('location:confirm.nearCity', { name }) : name,
    region: null,
  };
}

/** Opens on mount. It reports the outcome once it is gone, so that navigation can follow. */
export function DevicePlaceSheet({ proposal, onConfirm, onClosed }: DevicePlaceSheetProps) {
  const { t } = useTranslation('location');
  const language = useLanguage();
  const now = useNow();
  const is24HourClock = useServices().deviceSettings.uses24HourClock();
  const [outcome, setOutcome] = useState<'confirmed' | 'rejected' | null>(null);
  const [timezone, setTimezone] = useState(proposal.timezone);

  const { city, coordinates, alternativeTimezone } = proposal;
  const labels = {
    en: createLabel(city, 'en'),
    fr: createLabel(city, 'fr'),
    he: createLabel(city, 'he'),
  };
  const place: Place = {
    ...coordinates,
    ...labels[language],
    labels,
    countryCode: city.countryCode,
    timezone,
    isIsrael: city.isIsrael,
    source: 'device',
  };

  const createOption = (value: string, label: string) => ({
    value,
    label,
    description: t('confirm.timeNow', {
      time: createTimeFormatter(language, value, is24HourClock).formatTime(now),
      timezone: formatTimezone(value),
    }),
  });

  const reportOutcome = () => {
    if (outcome === 'confirmed') {
      onConfirm(place);
    }
    onClosed();
  };

  return (
    <Sheet
      isVisible={outcome === null}
      title={t('confirm.title')}
      onClose={() => setOutcome('rejected')}
      onClosed={reportOutcome}
    >
      <PlaceCard place={place} />
      {alternativeTimezone === null ? (
        <Footnote>{t('confirm.explanation')}</Footnote>
      ) : (
        <>
          <AppText>{t('confirm.timezoneQuestion')}</AppText>
          <RadioList
            label={t('confirm.timezoneQuestion')}
            options={[
              createOption(proposal.timezone, t('confirm.deviceTimezone')),
              createOption(alternativeTimezone, t('confirm.cityTimezone')),
            ]}
            selectedValue={timezone}
            onSelect={setTimezone}
          />
        </>
      )}
      <Button label={t('confirm.accept')} onPress={() => setOutcome('confirmed')} />
      <Button label={t('confirm.reject')} variant="plain" onPress={() => setOutcome('rejected')} />
    </Sheet>
  );
}
