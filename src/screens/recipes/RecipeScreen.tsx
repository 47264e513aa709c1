import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteRecipe, useSaveRecipe } from '../../hooks/recipes/useRecipeMutations';
import { useSavedRecipe } from '../../hooks/recipes/useRecipes';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { RootScreenProps } from '../../navigation/routes';
import { RecipeDetails } from './RecipeDetails';
import { formatSharedText } from './recipeText';

/** Shows the saved recipe `recipeId`, or `draft` until it is saved under that id. */
export function RecipeScreen({ navigation, route }: RootScreenProps<'Recipe'>) {
  const { recipeId, draft } = route.params;
  const { t } = useTranslation(['recipes', 'common']);
  const { sharing } = useServices();
  const showToast = useToast();
  const describeError = useDescribeError();
  const savedRecipe = useSavedRecipe(recipeId);
  const saveRecipe = useSaveRecipe(recipeId);
  const deleteRecipe = useDeleteRecipe(recipeId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const recipe = savedRecipe ?? draft;

  // Without its draft, a recipe that is deleted later cannot reappear as unsaved.
  useEffect(() => {
    if (savedRecipe && draft) {
      navigation.setParams({ draft: undefined });
    }
  }, [savedRecipe, draft, navigation]);

  if (!recipe) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={Trash}
          tone="neutral"
          title={t('recipe.deleted')}
          message={t('recipe.deletedMessage')}
        />
      </Screen>
    );
  }

  function leaveAfterDeletion() {
    showToast({ message: t('recipe.deleted') });
    navigation.goBack();
  }

  const shareRecipe = () =>
    sharing
      .shareText(formatSharedText(recipe, t))
      .catch(error => showToast({ message: describeError(error), isError: true }));

  const actions = (
    <>
      {savedRecipe && (
        <IconButton
          icon={Trash}
          label={t('recipe.delete')}
          onPress={() => {
            deleteRecipe.reset();
            setIsConfirmingDeletion(true);
          }}
        />
      )}
      <IconButton icon={Share} label={t('common:actions.share')} onPress={shareRecipe} />
      <IconButton
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('RecipeEditor', { recipeId, recipe })}
      />
    </>
  );
  const saveFooter = (
    <>
      {saveRecipe.error && <FieldError message={describeError(saveRecipe.error)} />}
      <Button
        label={t('recipe.save')}
        isLoading={saveRecipe.isPending}
        onPress={() =>
          saveRecipe.mutate(recipe, { onSuccess: () => showToast({ message: t('recipe.saved') }) })
        }
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader actions={actions} />} footer={!savedRecipe && saveFooter}>
      <RecipeDetails recipe={recipe} />
      <DiscardGuard
        hasUnsavedChanges={!savedRecipe}
        title={t('recipe.discard.title')}
        message={t('recipe.discard.message')}
        cancelLabel={t('recipe.discard.keep')}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={t('recipe.confirmDelete.title')}
        message={t('recipe.confirmDelete.message', { title: recipe.title })}
        confirmLabel={t('common:actions.delete')}
        isLoading={deleteRecipe.isPending}
        error={deleteRecipe.error ? describeError(deleteRecipe.error) : undefined}
        onConfirm={() => deleteRecipe.mutate(undefined, { onSuccess: leaveAfterDeletion })}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
