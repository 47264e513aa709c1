import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function RecipesLinkRow() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ChefHat}
      tone="accent"
      title={t('list.title')}
      subtitle={t('list.summary')}
      onPress={() => navigation.navigate('Recipes')}
    />
  );
}
