import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/SearchField';
import { RECIPE_CATEGORIES } from '../../services/recipes/recipe';
import type { RecipeFilter } from './filterRecipes';

interface RecipeFilterFieldsProps {
  filter: RecipeFilter;
  onChange: (filter: RecipeFilter) => void;
}

export function RecipeFilterFields({ filter, onChange }: RecipeFilterFieldsProps) {
  const { t } = useTranslation(['recipes', 'common']);

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
      />
      <ChipGroup
        label={t('options.category')}
        isJustified
        options={[
          { value: null, label: t('list.all') },
          ...RECIPE_CATEGORIES.map(value => ({
            value,
            label: t(`common:kosherCategories.${value}`),
          })),
        ]}
        selectedValue={filter.category}
        onSelect={category => onChange({ ...filter, category })}
      />
    </>
  );
}
