import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Language } from '../../domain/language';
import type { Ingredient } from '../../services/recipes/recipe';

interface IngredientRowProps {
  ingredient: Ingredient;
  language: Language;
}

/** An ingredient that the cook can tick off. The tick lasts while the screen is open. */
export function IngredientRow({ ingredient: { name, qty }, language }: IngredientRowProps) {
  const [isChecked, setIsChecked] = useState(false);
  const color = isChecked ? 'textMuted' : 'text';

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      className="min-h-touch flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'success' : 'textMuted'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText
          color={color}
          language={language}
          className="shrink"
          style={{ textDecorationLine: isChecked ? 'line-through' : 'none' }}
        >
          {name}
        </AppText>
        <AppText variant="bodyStrong" color={color} language={language} className="shrink">
          {qty}
        </AppText>
      </View>
    </Pressable>
  );
}
