import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

export function RememberedNotice({ facts }: { facts: string }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('Memory')}
      className="min-h-touch flex-row items-center gap-2.5 rounded-field bg-successMuted px-4 py-2 active:opacity-70"
    >
      <Icon icon={Brain} size={18} color="success" />
      <AppText variant="captionStrong" color="success" className="flex-1">
        {t('answer.remembered', { facts })}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="success" isDirectional />
    </Pressable>
  );
}
