import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { CalendarDay } from '../../domain/calendar/calendarDay';

/** Explains the missing and substituted times of `days`, if they have any. */
export function HighLatitudeNotice({ days }: { days: CalendarDay[] }) {
  const { t } = useTranslation('calendar');
  const lacksSun = days.some(({ times }) => times.sunrise === null || times.sunset === null);
  if (!lacksSun && !days.some(({ times }) => times.isNightfallAtMidnight)) {
    return null;
  }
  return (
    <Notice
      icon={SunMoon}
      tone="primary"
      title={t(lacksSun ? 'polar.noSunTitle' : 'polar.noNightfallTitle')}
      message={t(lacksSun ? 'polar.noSunMessage' : 'polar.noNightfallMessage')}
    />
  );
}
