import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NO_BREAK_SPACE } from '../../domain/characters';
import { getEmergencyNumbers } from '../../domain/chat/emergencyNumbers';
import { usePlace } from '../../hooks/places/usePlace';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

/** The phone picks the numbers, because the server does not know the user's country. */
export function EmergencyHelp() {
  const { t } = useTranslation('ask');
  const openUrl = useOpenUrl();
  const place = usePlace();
  const { emergency, crisisLine } = getEmergencyNumbers(
    place?.isIsrael ? 'IL' : place?.countryCode,
  );
  const callNumber = (number: string) => openUrl(`tel:${number.replaceAll(' ', '')}`);

  return (
    <View className="gap-3 rounded-card bg-dangerMuted p-4">
      <View accessible role="alert" className="gap-1">
        <AppText variant="heading">{t('emergency.title')}</AppText>
        <AppText>{t('emergency.message')}</AppText>
      </View>
      <Button
        label={t('emergency.call', { number: emergency })}
        icon={Phone}
        variant="danger"
        onPress={() => callNumber(emergency)}
      />
      <Button
        label={
          crisisLine
            ? // No-break spaces keep the groups of digits on one line, and in order in Hebrew text.
              t('emergency.crisisLine', { number: crisisLine.replaceAll(' ', NO_BREAK_SPACE) })
            : t('emergency.findCrisisLine')
        }
        icon={HeartHandshake}
        variant="secondary"
        onPress={() => (crisisLine ? callNumber(crisisLine) : openUrl(HELPLINE_DIRECTORY_URL))}
      />
      {place && <AppText variant="caption">{t('emergency.place', { place: place.name })}</AppText>}
    </View>
  );
}
