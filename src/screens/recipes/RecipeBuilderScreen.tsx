import BookMarked from 'lucide-react-native/icons/book-marked';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import uuid from 'react-native-uuid';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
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
  const dishInput = useRef<TextInput>(null);
  const avoidInput = useRef<TextInput>(null);
  const request = buildRequest(form);
  const errors = findRequestErrors(request);

  function submitForm() {
    setHasSubmitted(true);
    // Focusing an invalid field scrolls it into view.
    if (errors.isDishMissing) {
      dishInput.current?.focus();
    } else if (errors.isAvoidTooLong) {
      avoidInput.current?.focus();
    } else {
      Keyboard.dismiss();
      generation.mutate(request, {
        onSuccess: draft => navigation.navigate('Recipe', { recipeId: uuid.v4(), draft }),
      });
    }
  }

  if (generation.isPending) {
    const cancelButton = (
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={generation.cancel} />
    );
    return (
      <Screen
        key="pending"
        header={<ScreenHeader title={t('builder.title')} />}
        footer={cancelButton}
      >
        <GeneratingState form={form} />
      </Screen>
    );
  }
  if (generation.isError) {
    const buttons = (
      <>
        <Button label={t('builder.changeRequest')} onPress={generation.reset} />
        <Button label={t('common:actions.retry')} variant="secondary" onPress={submitForm} />
      </>
    );
    return (
      <Screen key="error" header={<ScreenHeader title={t('builder.title')} />} footer={buttons}>
        <EmptyState
          icon={ChefHat}
          tone="danger"
          title={t('builder.failed')}
          message={describeError(generation.error)}
        />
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
        dishInputRef={dishInput}
        avoidInputRef={avoidInput}
        onChange={update => setForm({ ...form, ...update })}
      />
    </Screen>
  );
}
