import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { useToast } from '../../contexts/ToastContext';
import type { Place } from '../../domain/place';
import { useSavePlace } from '../../hooks/places/useSavePlace';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CityResults } from './CityResults';
import { DeviceLocationAction } from './DeviceLocationAction';

const MAX_QUERY_LENGTH = 100;

interface LocationPickerProps {
  /** Hidden during a search, which leaves room for the results above the keyboard. */
  introduction: ReactNode;
  onSaved?: (place: Place) => void;
}

export function LocationPicker({ introduction, onSaved }: LocationPickerProps) {
  const { t } = useTranslation('location');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const saveMutation = useSavePlace();
  const [text, setText] = useState('');
  const query = text.trim();
  const isSearching = isOnline && query !== '';

  const savePlace = (place: Place) =>
    saveMutation.mutate(place, {
      onSuccess: () => onSaved?.(place),
      onError: () => showToast({ message: t('saveFailed'), isError: true }),
    });

  return (
    <>
      {!isSearching && (
        <>
          {introduction}
          <DeviceLocationAction onSelect={savePlace} />
        </>
      )}
      <SearchField
        label={t('search.label')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="words"
        onChangeText={setText}
      />
      <OfflineBanner message={t('search.offlineMessage')} />
      {isSearching ? (
        <CityResults query={query} onSelect={savePlace} onClear={() => setText('')} />
      ) : (
        <Footnote icon={ShieldCheck}>{t('privacy')}</Footnote>
      )}
    </>
  );
}
