import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Opens the day of a tapped notification, also when the tap launched the app. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.subscribeToTaps(({ targetDate }) => {
        if (targetDate === null) {
          navigation.navigate('Reminders', undefined, { pop: true });
        } else {
          navigation.navigate('Day', { date: targetDate });
        }
      }),
    [notifier, navigation],
  );
}
