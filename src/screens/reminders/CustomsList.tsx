import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import {
  MAX_LIGHTING_OFFSET_MINUTES,
  MIN_LIGHTING_OFFSET_MINUTES,
} from '../../domain/calendar/settings';
import { useCalendarSettings } from '../../hooks/calendar/useCalendarSettings';
import { useSaveErrorHandler } from '../../hooks/reminders/useSaveErrorHandler';
import { SecondDayRow } from '../calendar/SecondDayRow';

/** The settings that change the calendar as well as the reminders. */
export function CustomsList() {
  const { t } = useTranslation('reminders');
  const { settings, setLightingOffset } = useCalendarSettings();
  const handleSaveError = useSaveErrorHandler();

  return (
    <ListGroup>
      <ListRow
        title={t('lightingOffset.title')}
        subtitle={t('lightingOffset.subtitle')}
        control={
          <Stepper
            label={t('lightingOffset.title')}
            value={settings.lightingOffsetMinutes}
            min={MIN_LIGHTING_OFFSET_MINUTES}
            max={MAX_LIGHTING_OFFSET_MINUTES}
            onChange={minutes => setLightingOffset(minutes).catch(handleSaveError)}
          />
        }
      />
      <SecondDayRow subtitle={t('secondDay.subtitle')} />
    </ListGroup>
  );
}
