import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { Footnote } from '../../components/Footnote';
import { useLanguage } from '../../contexts/LanguageContext';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import type { Authority, Certification } from '../../domain/kosher/product';
import { StatusBadge } from './StatusBadge';

interface AuthorityRowProps {
  authority: Authority;
  certification: Certification | undefined;
  showsCategory: boolean;
  /** Whether the dataset contains this authority's list at all. */
  hasList: boolean;
}

export function AuthorityRow({
  authority,
  certification,
  showsCategory,
  hasList,
}: AuthorityRowProps) {
  const { t } = useTranslation('scan');
  const appLanguage = useLanguage();
  const category = showsCategory ? certification?.category : null;

  return (
    <View accessible testID={`authority-${authority}`} className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="bodyStrong" className="grow">
          {t(`authorities.${authority}`)}
        </AppText>
        <View className="shrink flex-row flex-wrap gap-x-2 gap-y-1">
          {category && <CategoryBadge category={category} />}
          <StatusBadge status={certification?.status ?? 'not_listed'} />
        </View>
      </View>
      {certification?.note && (
        <View className="rounded-tile bg-accentMuted px-3 py-2">
          <AppText
            variant="captionStrong"
            language={detectTextLanguage(certification.note, appLanguage)}
          >
            {certification.note}
          </AppText>
        </View>
      )}
      {!hasList && <Footnote>{t('result.listMissing')}</Footnote>}
    </View>
  );
}
