import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useCalendarSettings } from '../../hooks/calendar/useCalendarSettings';
import { useSaveErrorHandler } from '../../hooks/reminders/useSaveErrorHandler';

export function SecondDayRow({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation('calendar');
  const { settings, setSecondFestivalDay } = useCalendarSettings();
  const handleSaveError = useSaveErrorHandler();
  return (
    <ListRow
      title={t('secondDay.title')}
      subtitle={subtitle}
      control={
        <Toggle
          label={t('secondDay.title')}
          isOn={settings.hasSecondFestivalDay}
          onChange={isOn => setSecondFestivalDay(isOn).catch(handleSaveError)}
        />
      }
    />
  );
}
