import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import type { Language } from '../../domain/language';
import type { StudyCard } from '../../domain/learning/deck';

/** Hebrew text up to this length is a letter with its final form, and is set larger. */
const MAX_LETTER_LENGTH = 3;
const LETTER_STYLE = { fontSize: 104, lineHeight: 120 };

interface CardFaceProps {
  card: StudyCard;
  language: Language;
  showsAnswer: boolean;
  onPress: () => void;
}

export function CardFace({ card, language, showsAnswer, onPress }: CardFaceProps) {
  const isLetter = card.hebrew !== null && card.hebrew.length <= MAX_LETTER_LENGTH;
  return (
    <View className="flex-1 overflow-hidden rounded-sheet border border-border bg-surface">
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Pressable role="button" onPress={onPress} className="grow justify-center gap-3 p-6">
          {card.hebrew !== null && (
            <AppText
              variant={isLetter ? 'display' : 'title'}
              style={isLetter && LETTER_STYLE}
              language="he"
              color="primary"
              align="center"
            >
              {card.hebrew}
            </AppText>
          )}
          <AppText variant="heading" language={language} align="center">
            {card.front}
          </AppText>
          {showsAnswer && (
            <AppText language={language} color="textMuted" align="center">
              {card.back}
            </AppText>
          )}
          {showsAnswer && card.reference !== null && (
            <View className="items-center">
              <Badge tone="neutral" label={card.reference} />
            </View>
          )}
        </Pressable>
      </ScrollView>
    </View>
  );
}
