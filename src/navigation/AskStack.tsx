import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChatProvider } from '../contexts/ChatContext';
import { AskScreen } from '../screens/ask/AskScreen';
import { ConversationSearchScreen } from '../screens/ask/ConversationSearchScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { SourceScreen } from '../screens/source/SourceScreen';
import { ThreadScreen } from '../screens/thread/ThreadScreen';
import type { TabScreenProps } from './routes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type AskStackParamList = {
  Ask: undefined;
  ConversationSearch: undefined;
  Emergency: undefined;
  /** A new conversation has no title yet. */
  Thread: { id: string; title?: string };
  Source: { id: string; title: string };
};

export type AskScreenProps<Name extends keyof AskStackParamList> = TabScreenProps<
  AskStackParamList,
  Name
>;

const Stack = createNativeStackNavigator<AskStackParamList>();

export function AskStack() {
  return (
    <ChatProvider>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Ask" component={AskScreen} />
        <Stack.Screen name="ConversationSearch" component={ConversationSearchScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Source" component={SourceScreen} />
      </Stack.Navigator>
    </ChatProvider>
  );
}
