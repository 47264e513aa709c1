import BookMarked from 'lucide-react-native/icons/book-marked';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGenerateRecipe } from '../../hooks/recipes/useGenerateRecipe';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { BuilderFields } from './BuilderFields';
import { buildRequest, findRequestErrors, INITIAL_BUILDER_FORM } from './builderForm';
import { GeneratingState } from './GeneratingState';

export function RecipeBuilderScreen({ navigation }: RootScreenProps<'RecipeBuilder'>) {
  const { t } = useTranslation(['recipes', 'common']);
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const generation = useGenerateRecipe();
  const [form, setForm] = useState(INITIAL_BUILDER_FORM);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const request = buildRequest(form);
  const errors = findRequestErrors(request);

  function submitForm() {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (!errors.isDishMissing && !errors.isAvoidTooLong) {
      generation.mutate(request, {
        onSuccess: draft => navigation.navigate('Recipe', { recipeId: uuid.v4(), draft }),
      });
    }
  }

  if (generation.isPending || generation.isError) {
    return (
      <Screen
        key="generation"
        header={<ScreenHeader title={t('builder.title')} />}
        footer={
          <Button
            label={generation.isError ? t('builder.changeRequest') : t('common:actions.cancel')}
            variant={generation.isError ? 'primary' : 'secondary'}
            onPress={generation.cancel}
          />
        }
      >
        {generation.isError ? (
          <ErrorState message={describeError(generation.error)} onRetry={submitForm} />
        ) : (
          <GeneratingState form={form} />
        )}
      </Screen>
    );
  }

  const savedRecipesButton = (
    <IconButton
      icon={BookMarked}
      label={t('builder.savedRecipes')}
      onPress={() => navigation.navigate('Recipes', undefined, { pop: true })}
    />
  );
  return (
    <Screen
      key="form"
      header={<ScreenHeader title={t('builder.title')} actions={savedRecipesButton} />}
      footer={
        <Button
          label={t('builder.submit')}
          icon={Sparkles}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message={t('builder.offline')} />
      <BuilderFields
        form={form}
        errors={hasSubmitted ? errors : undefined}
        onChange={update => setForm({ ...form, ...update })}
      />
    </Screen>
  );
}
