import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CategoryBadge } from '../../components/CategoryBadge';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { NumberBadge } from '../../components/NumberBadge';
import { SectionLabel } from '../../components/SectionLabel';
import { useLanguage } from '../../contexts/LanguageContext';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import type { RecipeContent } from '../../services/recipes/recipe';
import { IngredientRow } from './IngredientRow';

export function RecipeDetails({ recipe }: { recipe: RecipeContent }) {
  const { t } = useTranslation('recipes');
  const appLanguage = useLanguage();
  const isPassover = recipe.holiday === 'passover';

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
        {isPassover && (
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
        <View key={index} accessible className="flex-row items-start gap-3">
          <NumberBadge value={index + 1} />
          <AppText language={detectTextLanguage(step, appLanguage)} className="flex-1">
            {step}
          </AppText>
        </View>
      ))}

      <View className="pt-3">
        <Footnote icon={ShieldCheck}>
          {isPassover ? t('recipe.passoverDisclaimer') : t('recipe.disclaimer')}
        </Footnote>
      </View>
    </>
  );
}
