import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { Spinner } from '../../components/Spinner';
import type { BuilderForm } from './builderForm';
import { formatSummary } from './recipeText';

export function GeneratingState({ form }: { form: BuilderForm }) {
  const { t } = useTranslation(['recipes', 'common']);

  return (
    <>
      <HeroCard className="items-center gap-2 px-5 py-7">
        <View className="mb-1 rounded-full bg-heroOverlay p-5">
          <Icon icon={ChefHat} size={36} color="heroHighlight" />
        </View>
        <AppText variant="heading" color="heroText" align="center">
          {form.dishType}
        </AppText>
        <AppText variant="caption" color="heroMuted" align="center">
          {formatSummary(form, t)}
        </AppText>
        <View accessible aria-live="polite" className="mt-2 flex-row items-center gap-2">
          <Spinner color="heroHighlight" />
          <AppText variant="captionStrong" color="heroText" className="shrink">
            {t('builder.generating')}
          </AppText>
        </View>
      </HeroCard>
      <SectionLabel>{t('recipe.ingredients')}</SectionLabel>
      <SkeletonList rowCount={3} />
    </>
  );
}
