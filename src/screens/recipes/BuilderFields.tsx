import Brain from 'lucide-react-native/icons/brain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { TextField } from '../../components/TextField';
import { useProfile } from '../../hooks/account/useProfile';
import { RECIPE_LIMITS } from '../../services/recipes/recipe';
import type { BuilderForm, findRequestErrors } from './builderForm';
import { RecipeOptionFields } from './RecipeOptionFields';

const SUGGESTED_DISHES = ['main', 'soup', 'salad', 'dessert'] as const;

interface BuilderFieldsProps {
  form: BuilderForm;
  errors: ReturnType<typeof findRequestErrors> | undefined;
  onChange: (update: Partial<BuilderForm>) => void;
}

export function BuilderFields({ form, errors, onChange }: BuilderFieldsProps) {
  const { t } = useTranslation('recipes');
  const profile = useProfile();

  return (
    <>
      <TextField
        label={t('builder.dish')}
        placeholder={t('builder.dishPlaceholder')}
        value={form.dishType}
        maxLength={RECIPE_LIMITS.nameLength}
        returnKeyType="done"
        error={errors?.isDishMissing ? t('builder.dishMissing') : undefined}
        onChangeText={dishType => onChange({ dishType })}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {SUGGESTED_DISHES.map(dish => (
          <Button
            key={dish}
            label={t(`builder.dishes.${dish}`)}
            variant="tinted"
            isCompact
            onPress={() => onChange({ dishType: t(`builder.dishes.${dish}`) })}
          />
        ))}
      </View>

      <RecipeOptionFields options={form} onChange={onChange} />

      <TextField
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
