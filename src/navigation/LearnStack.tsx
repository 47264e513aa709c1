import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Deck } from '../domain/learning/deck';
import { DeckGeneratorScreen } from '../screens/learn/DeckGeneratorScreen';
import { DeckPreviewScreen } from '../screens/learn/DeckPreviewScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { StudyScreen } from '../screens/learn/StudyScreen';
import type { DeckProgress } from '../services/learning/storedDecks';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type LearnStackParamList = {
  Learn: undefined;
  /** A snapshot, so that a download cannot change the deck during a session. */
  Study: { deck: Deck; progress: DeckProgress | undefined };
  DeckGenerator: undefined;
  DeckPreview: { deck: Deck };
};

const Stack = createNativeStackNavigator<LearnStackParamList>();

export function LearnStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Learn" component={LearnScreen} />
      {/* The back gesture would capture the swipe to the right. */}
      <Stack.Screen name="Study" component={StudyScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="DeckGenerator" component={DeckGeneratorScreen} />
      <Stack.Screen name="DeckPreview" component={DeckPreviewScreen} />
    </Stack.Navigator>
  );
}
