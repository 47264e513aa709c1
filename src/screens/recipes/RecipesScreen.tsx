import { FlashList } from '@shopify/flash-list';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '../../components/CategoryBadge';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FixedScreen } from '../../components/FixedScreen';
import { IconButton } from '../../components/IconButton';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { RootScreenProps } from '../../navigation/routes';
import { SCREEN_PADDING } from '../../theme/layout';
import { EMPTY_FILTER, filterRecipes } from './filterRecipes';
import { RecipeFilterFields } from './RecipeFilterFields';
import { formatSummary } from './recipeText';

const CATEGORY_TONES = { meat: 'accent', dairy: 'primary', pareve: 'success' } as const;

export function RecipesScreen({ navigation }: RootScreenProps<'Recipes'>) {
  const { t } = useTranslation(['recipes', 'common']);
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: false });
  const describeError = useDescribeError();
  const { recipes, isLoading, error, retry } = useRecipes();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matches = useMemo(() => filterRecipes(recipes, filter), [recipes, filter]);
  const hasRecipes = recipes.length > 0;
  const openBuilder = () => navigation.navigate('RecipeBuilder', undefined, { pop: true });

  function renderEmptyList() {
    if (hasRecipes) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('list.noMatch.title')}
          message={t('list.noMatch.message')}
          action={{
            label: t('list.noMatch.action'),
            variant: 'secondary',
            onPress: () => setFilter(EMPTY_FILTER),
          }}
        />
      );
    }
    if (error) {
      return <ErrorState message={describeError(error)} onRetry={retry} />;
    }
    return isLoading ? (
      <SkeletonList />
    ) : (
      <EmptyState
        icon={ChefHat}
        tone="accent"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        action={{ label: t('list.empty.action'), onPress: openBuilder }}
      />
    );
  }

  const listHeader = (
    <View className="gap-3 pb-3">
      <OfflineBanner message={t('list.offline')} />
      {hasRecipes && error ? (
        <Notice
          icon={CloudAlert}
          title={t('list.refreshFailed')}
          message={describeError(error)}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      ) : null}
      {hasRecipes && <RecipeFilterFields filter={filter} onChange={setFilter} />}
    </View>
  );
  const newButton = (
    <IconButton icon={Plus} variant="primary" label={t('builder.title')} onPress={openBuilder} />
  );

  return (
    <FixedScreen header={<ScreenHeader title={t('list.title')} actions={newButton} />}>
      <FlashList
        data={matches}
        keyExtractor={recipe => recipe.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: recipe, index }) => (
          <ListGroupItem index={index} itemCount={matches.length}>
            <ListRow
              icon={CATEGORY_ICONS[recipe.category]}
              tone={CATEGORY_TONES[recipe.category]}
              title={recipe.title}
              subtitle={formatSummary(recipe, t)}
              onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
            />
          </ListGroupItem>
        )}
      />
    </FixedScreen>
  );
}
