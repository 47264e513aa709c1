import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useScanNavigation } from './useScanNavigation';

/** The two ways to check a product without its barcode. */
export function LookupLinks() {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Search}
        title={t('search.title')}
        onPress={() => navigation.navigate('ProductSearch')}
      />
      <ListRow
        icon={BadgeCheck}
        tone="accent"
        title={t('symbols.title')}
        onPress={() => navigation.navigate('KosherSymbols')}
      />
    </ListGroup>
  );
}
