import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import type { Language } from '../../domain/language';
import type { StudyCard } from '../../domain/learning/deck';

/** Shows both sides of each card. */
export function CardList({ cards, language }: { cards: StudyCard[]; language: Language }) {
  return (
    <ListGroup>
      {cards.map(card => (
        <View key={card.id} accessible className="gap-1 px-4 py-3">
          {card.hebrew !== null && (
            <View className="flex-row">
              <AppText variant="heading" language="he" color="primary" className="shrink">
                {card.hebrew}
              </AppText>
            </View>
          )}
          <AppText variant="bodyStrong" language={language}>
            {card.front}
          </AppText>
          <AppText variant="caption" language={language} color="textMuted">
            {card.back}
          </AppText>
          {card.reference !== null && (
            <AppText variant="label" face="medium" language={language} color="accent">
              {card.reference}
            </AppText>
          )}
        </View>
      ))}
    </ListGroup>
  );
}
