import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CategoryBadge } from '../../components/CategoryBadge';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { NumberedText } from '../../components/NumberedText';
import { SectionLabel } from '../../components/SectionLabel';
import { useLanguage } from '../../contexts/LanguageContext';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import type { RecipeContent } from '../../services/recipes/recipe';
import { IngredientRow } from './IngredientRow';
import { getDisclaimer } from './recipeText';

export function RecipeDetails({ recipe }: { recipe: RecipeContent }) {
  const { t } = useTranslation(['recipes', 'common']);
  const appLanguage = useLanguage();
  const stepsLanguage = detectTextLanguage(recipe.steps.join(' '), appLanguage);

  return (
    <>
      <AppText
        role="heading"
        variant="title"
        language={detectTextLanguage(recipe.title, appLanguage)}
      >
        {recipe.title}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        <CategoryBadge category={recipe.category} />
        <Badge label={t('servings', { count: recipe.servings })} icon={Users} tone="neutral" />
        {recipe.holiday && <Badge label={t(`holidays.${recipe.holiday}`)} tone="accent" />}
        {recipe.holiday === 'passover' && (
          <Badge
            label={recipe.allowsKitniyot ? t('recipe.kitniyot') : t('recipe.noKitniyot')}
            tone="accent"
          />
        )}
      </View>

      <SectionLabel>{t('recipe.ingredients')}</SectionLabel>
      <ListGroup>
        {recipe.ingredients.map((ingredient, index) => (
          <IngredientRow
            key={`${index} ${ingredient.name}`}
            ingredient={ingredient}
            language={detectTextLanguage(ingredient.name, appLanguage)}
          />
        ))}
      </ListGroup>

      <SectionLabel>{t('recipe.steps')}</SectionLabel>
      {recipe.steps.map((step, index) => (
        <NumberedText key={index} number={index + 1} language={stepsLanguage}>
          {step}
        </NumberedText>
      ))}

      <View className="pt-3">
        <Footnote icon={ShieldCheck}>{getDisclaimer(recipe, t)}</Footnote>
      </View>
    </>
  );
}
