import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { RECIPE_LIMITS, type Ingredient } from '../../services/recipes/recipe';
import { removeItem, replaceItem } from './editorForm';

/** Long text wraps, and Return ends the editing instead of adding a line. */
const WRAPPING_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const;

interface IngredientFieldsProps {
  ingredients: Ingredient[];
  onChange: (ingredients: Ingredient[]) => void;
}

export function IngredientFields({ ingredients, onChange }: IngredientFieldsProps) {
  const { t } = useTranslation('recipes');

  return (
    <>
      <SectionLabel>{t('recipe.ingredients')}</SectionLabel>
      {ingredients.length > 0 && (
        <ListGroup>
          {ingredients.map(({ name, qty }, index) => (
            <View key={index} className="flex-row items-center gap-1 py-1.5 pe-1 ps-4">
              <AppTextInput
                aria-label={t('editor.ingredientName', { number: index + 1 })}
                placeholder={t('editor.namePlaceholder')}
                value={name}
                autoFocus={name === ''}
                {...WRAPPING_INPUT_PROPS}
                maxLength={RECIPE_LIMITS.nameLength}
                onChangeText={text =>
                  onChange(replaceItem(ingredients, index, { name: text, qty }))
                }
                className="min-h-touch flex-[3] py-2.5"
              />
              <AppTextInput
                aria-label={t('editor.ingredientQuantity', { number: index + 1 })}
                placeholder={t('editor.quantityPlaceholder')}
                value={qty}
                {...WRAPPING_INPUT_PROPS}
                maxLength={RECIPE_LIMITS.quantityLength}
                autoCapitalize="none"
                onChangeText={text =>
                  onChange(replaceItem(ingredients, index, { name, qty: text }))
                }
                className="min-h-touch flex-[2] rounded-tile bg-surfaceMuted px-3 py-2.5"
              />
              <IconButton
                icon={X}
                variant="plain"
                label={t('editor.removeIngredient', { number: index + 1 })}
                onPress={() => onChange(removeItem(ingredients, index))}
              />
            </View>
          ))}
        </ListGroup>
      )}
      <Button
        label={t('editor.addIngredient')}
        icon={Plus}
        variant="tinted"
        isCompact
        isDisabled={ingredients.length >= RECIPE_LIMITS.ingredientCount}
        onPress={() => onChange([...ingredients, { name: '', qty: '' }])}
      />
    </>
  );
}
