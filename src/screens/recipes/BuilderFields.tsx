import Brain from 'lucide-react-native/icons/brain';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import { TextField } from '../../components/TextField';
import { useProfile } from '../../hooks/account/useProfile';
import { RECIPE_LIMITS } from '../../services/recipes/recipe';
import type { BuilderForm, RequestErrors } from './builderForm';
import { RecipeOptionFields } from './RecipeOptionFields';

const SUGGESTED_DISHES = ['main', 'soup', 'salad', 'dessert'] as const;

interface BuilderFieldsProps {
  form: BuilderForm;
  errors: RequestErrors | undefined;
  dishInputRef: Ref<TextInput>;
  avoidInputRef: Ref<TextInput>;
  onChange: (update: Partial<BuilderForm>) => void;
}

export function BuilderFields({
  form,
  errors,
  dishInputRef,
  avoidInputRef,
  onChange,
}: BuilderFieldsProps) {
  const { t } = useTranslation('recipes');
  const profile = useProfile();
  const suggestions = SUGGESTED_DISHES.map(dish => t(`builder.dishes.${dish}`));

  return (
    <>
      <TextField
        ref={dishInputRef}
        label={t('builder.dish')}
        placeholder={t('builder.dishPlaceholder')}
        value={form.dishType}
        maxLength={RECIPE_LIMITS.nameLength}
        returnKeyType="done"
        error={errors?.isDishMissing ? t('builder.dishMissing') : undefined}
        onChangeText={dishType => onChange({ dishType })}
      />
      <ChipGroup
        label={t('builder.suggestions')}
        isJustified
        options={suggestions.map(label => ({ value: label, label }))}
        selectedValue={form.dishType}
        onSelect={dishType => onChange({ dishType })}
      />

      <RecipeOptionFields options={form} onChange={onChange} />

      <TextField
        ref={avoidInputRef}
        label={t('builder.avoid')}
        placeholder={t('builder.avoidPlaceholder')}
        hint={t('builder.avoidHint')}
        value={form.avoidText}
        autoCapitalize="none"
        returnKeyType="done"
        error={
          errors?.isAvoidTooLong
            ? t('builder.avoidTooLong', { max: RECIPE_LIMITS.avoidedCount })
            : undefined
        }
        onChangeText={avoidText => onChange({ avoidText })}
        className="pt-2"
      />
      {profile.data?.memoryEnabled && <Footnote icon={Brain}>{t('builder.memory')}</Footnote>}
    </>
  );
}
