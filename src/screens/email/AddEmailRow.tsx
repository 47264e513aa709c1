import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { EmailParamList } from '../../navigation/OnboardingStack';

export function AddEmailRow() {
  const { t } = useTranslation('account');
  const navigation = useNavigation<NavigationProp<EmailParamList>>();
  return (
    <ListRow
      icon={Mail}
      title={t('email.add.title')}
      subtitle={t('email.add.benefit')}
      onPress={() => navigation.navigate('Email')}
    />
  );
}
