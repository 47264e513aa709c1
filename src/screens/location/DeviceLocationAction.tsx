import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Place } from '../../domain/place';
import { useLocateDevice } from '../../hooks/places/useLocateDevice';
import { usePermission } from '../../hooks/usePermission';
import { DevicePlaceSheet } from './DevicePlaceSheet';

export function DeviceLocationAction({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useTranslation(['location', 'common']);
  const permission = usePermission('location');
  const location = useLocateDevice();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const locateDevice = async () => {
    const status = await permission.requestAccess();
    setIsUnavailable(status === 'unavailable');
    if (status === 'granted') {
      location.mutate();
    }
  };

  if (permission.status === 'denied') {
    return (
      <Notice
        icon={LocateOff}
        title={t('device.deniedTitle')}
        message={t('device.deniedMessage')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: permission.openSettings,
        }}
      />
    );
  }
  return (
    <>
      {(location.isError || isUnavailable) && (
        <Notice
          icon={LocateOff}
          title={t('device.failedTitle')}
          message={t('device.failedMessage')}
        />
      )}
      <Button
        label={t('device.action')}
        icon={LocateFixed}
        isLoading={location.isPending}
        onPress={locateDevice}
      />
      {location.data && (
        <DevicePlaceSheet proposal={location.data} onConfirm={onSelect} onClosed={location.reset} />
      )}
    </>
  );
}
