import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '../../components/CategoryBadge';
import { ChipGroup } from '../../components/ChipGroup';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Stepper } from '../../components/Stepper';
import { Toggle } from '../../components/Toggle';
import {
  RECIPE_CATEGORIES,
  RECIPE_HOLIDAYS,
  RECIPE_LIMITS,
  type RecipeOptions,
} from '../../services/recipes/recipe';

interface RecipeOptionFieldsProps {
  options: RecipeOptions;
  servingsHint?: string;
  onChange: (update: Partial<RecipeOptions>) => void;
}

/** The fields that the builder and the editor share. */
export function RecipeOptionFields({ options, servingsHint, onChange }: RecipeOptionFieldsProps) {
  const { t } = useTranslation(['recipes', 'common']);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('options.servings')}
          subtitle={servingsHint}
          control={
            <View className="py-2">
              <Stepper
                label={t('options.servings')}
                value={options.servings}
                min={1}
                max={RECIPE_LIMITS.servings}
                onChange={servings => onChange({ servings })}
              />
            </View>
          }
        />
      </ListGroup>

      <SectionLabel>{t('options.category')}</SectionLabel>
      <ChipGroup
        label={t('options.category')}
        isJustified
        options={RECIPE_CATEGORIES.map(value => ({
          value,
          label: t(`common:kosherCategories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        selectedValue={options.category}
        onSelect={category => onChange({ category })}
      />

      <SectionLabel>{t('options.holiday')}</SectionLabel>
      <ChipGroup
        label={t('options.holiday')}
        options={[
          { value: null, label: t('options.noHoliday') },
          ...RECIPE_HOLIDAYS.map(value => ({ value, label: t(`holidays.${value}`) })),
        ]}
        selectedValue={options.holiday}
        onSelect={holiday => onChange({ holiday })}
      />
      {options.holiday === 'passover' && (
        <ListGroup>
          <ListRow
            title={t('options.kitniyot')}
            subtitle={t('options.kitniyotHint')}
            control={
              <Toggle
                label={t('options.kitniyot')}
                isOn={options.allowsKitniyot}
                onChange={allowsKitniyot => onChange({ allowsKitniyot })}
              />
            }
          />
        </ListGroup>
      )}
    </>
  );
}
