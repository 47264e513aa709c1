import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import type { ListDate } from '../../domain/kosher/dataset';
import {
  AUTHORITIES,
  findCertification,
  getOverallStatus,
  hasCategoryDisagreement,
  type KosherProduct,
} from '../../domain/kosher/product';
import { AuthorityRow } from './AuthorityRow';
import { formatProductDetails } from './formatProductDetails';
import { ProductName } from './ProductName';

interface ProductCardProps {
  product: KosherProduct;
  barcode: string | null;
  lists: ListDate[];
}

export function ProductCard({ product, barcode, lists }: ProductCardProps) {
  const { t } = useTranslation('scan');
  const { category } = product;
  const status = getOverallStatus([product]);
  const hasOwnCategories = hasCategoryDisagreement(product);

  return (
    <View className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <ProductName
            name={product.name}
            role="heading"
            variant="heading"
            className="grow basis-44"
          />
          {/* "Pareve" beside a product that an authority rejects would read as an approval. */}
          {category && status === 'certified' && <CategoryBadge category={category} />}
          {hasOwnCategories && (
            <Badge label={t('result.categoriesDiffer')} tone="accent" icon={Scale} />
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {formatProductDetails(product.brand, barcode)}
        </AppText>
      </View>
      {status === 'disputed' && (
        <Notice
          icon={Scale}
          title={t('result.disputed.title')}
          message={t('result.disputed.message')}
        />
      )}
      <ListGroup>
        {AUTHORITIES.map(authority => {
          const certification = findCertification(product, authority);
          const isDisputedApproval = status === 'disputed' && certification?.status === 'certified';
          return (
            <AuthorityRow
              key={authority}
              authority={authority}
              certification={certification}
              showsCategory={hasOwnCategories || isDisputedApproval}
              hasList={lists.some(list => list.authority === authority)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
