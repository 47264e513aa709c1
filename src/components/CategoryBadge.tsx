import Beef from 'lucide-react-native/icons/beef';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import { useTranslation } from 'react-i18next';

import type { ProductCategory } from '../domain/kosher/product';
import { Badge } from './Badge';

export const CATEGORY_ICONS = { meat: Beef, dairy: Milk, pareve: Leaf };

/** The kosher category of a product or a recipe. */
export function CategoryBadge({ category }: { category: ProductCategory }) {
  const { t } = useTranslation();
  return <Badge label={t(`kosherCategories.${category}`)} icon={CATEGORY_ICONS[category]} />;
}
