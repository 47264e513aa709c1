import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { useLanguage } from '../../contexts/LanguageContext';
import type { ScanRecord } from '../../domain/kosher/scan';
import { formatLongDate } from '../../i18n/dates';
import { formatProductDetails } from './formatProductDetails';
import { ProductName } from './ProductName';

/** The result that `scan` saved. It has no badges, so that it cannot be read as current. */
export function EarlierStatus({ scan }: { scan: ScanRecord }) {
  const { t } = useTranslation(['scan', 'common']);
  const date = formatLongDate(scan.scannedAt, useLanguage());

  return (
    <>
      <SectionLabel>{t('history.earlierStatus', { date })}</SectionLabel>
      {scan.products.map(({ id, name, certifications }) => (
        <View key={id} accessible className="gap-1 rounded-card bg-surfaceMuted px-4 py-3">
          <ProductName name={name} variant="bodyStrong" color="textMuted" />
          {certifications.map(({ authority, status, category, note }) => (
            <AppText key={authority} variant="caption" color="textMuted">
              {formatProductDetails(
                t(`authorities.${authority}`),
                t(`statuses.${status}`),
                category && t(`common:kosherCategories.${category}`),
                note,
              )}
            </AppText>
          ))}
        </View>
      ))}
    </>
  );
}
