import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { ChatMessage } from '../../services/chat/chatTypes';

/** The button that opens the feature to which an answer refers. */
export function AnswerAction({ action }: { action: ChatMessage['action'] }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();

  switch (action) {
    case 'scanner':
      return (
        <Button
          label={t('actions.scanner')}
          icon={ScanBarcode}
          variant="tinted"
          isCompact
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'ScanTab', params: { screen: 'Scan' } })
          }
        />
      );
    case 'recipe':
      return (
        <Button
          label={t('actions.recipe')}
          icon={ChefHat}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('RecipeBuilder')}
        />
      );
    default:
      return null;
  }
}
