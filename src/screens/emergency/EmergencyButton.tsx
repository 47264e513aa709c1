import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { AskStackParamList } from '../../navigation/AskStack';

/** Only the server detects an emergency, so every state without an answer offers this button. */
export function EmergencyButton() {
  const { t } = useTranslation('ask');
  const navigation = useNavigation<NavigationProp<AskStackParamList>>();
  return (
    <Button
      label={t('emergency.entry')}
      icon={Phone}
      variant="plain"
      isCompact
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
