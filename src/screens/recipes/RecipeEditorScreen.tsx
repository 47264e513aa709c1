import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useSaveRecipe } from '../../hooks/recipes/useRecipeMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { RootScreenProps } from '../../navigation/routes';
import { RECIPE_LIMITS, type RecipeContent } from '../../services/recipes/recipe';
import { cleanRecipe, findRecipeError } from './editorForm';
import { IngredientFields } from './IngredientFields';
import { RecipeOptionFields } from './RecipeOptionFields';
import { StepFields } from './StepFields';

export function RecipeEditorScreen({ navigation, route }: RootScreenProps<'RecipeEditor'>) {
  const { t } = useTranslation(['recipes', 'common']);
  const showToast = useToast();
  const describeError = useDescribeError();
  const saveRecipe = useSaveRecipe(route.params.recipeId);
  const [form, setForm] = useState(route.params.recipe);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const recipe = cleanRecipe(form);
  const formError = findRecipeError(recipe);
  const isChanged = JSON.stringify(recipe) !== JSON.stringify(cleanRecipe(route.params.recipe));

  // An effect, because the discard guard must be released before the screen closes.
  useEffect(() => {
    if (saveRecipe.isSuccess) {
      navigation.goBack();
    }
  }, [saveRecipe.isSuccess, navigation]);

  const updateForm = (update: Partial<RecipeContent>) => setForm({ ...form, ...update });

  function submitForm() {
    setHasSubmitted(true);
    if (!formError) {
      saveRecipe.mutate(recipe, { onSuccess: () => showToast({ message: t('recipe.saved') }) });
    }
  }

  // The form is longer than the screen, so its error stays beside the button.
  const errorMessage =
    hasSubmitted && formError
      ? t(`editor.errors.${formError}`)
      : saveRecipe.error && describeError(saveRecipe.error);
  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <Button label={t('recipe.save')} isLoading={saveRecipe.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('editor.title')} />} footer={footer}>
      <OfflineBanner message={t('editor.offline')} />
      <TextField
        label={t('editor.recipeTitle')}
        value={form.title}
        maxLength={RECIPE_LIMITS.nameLength}
        returnKeyType="done"
        onChangeText={title => updateForm({ title })}
      />
      <IngredientFields
        ingredients={form.ingredients}
        onChange={ingredients => updateForm({ ingredients })}
      />
      <StepFields steps={form.steps} onChange={steps => updateForm({ steps })} />
      <SectionLabel>{t('editor.details')}</SectionLabel>
      <RecipeOptionFields
        servingsHint={t('editor.servingsHint')}
        options={form}
        onChange={updateForm}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !saveRecipe.isSuccess} />
    </Screen>
  );
}
