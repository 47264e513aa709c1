import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DayScreen } from '../screens/calendar/DayScreen';
import { LocationScreen } from '../screens/location/LocationScreen';
import { MemoryScreen } from '../screens/memory/MemoryScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import { RecordingScreen } from '../screens/recorder/RecordingScreen';
import { RecipeBuilderScreen } from '../screens/recipes/RecipeBuilderScreen';
import { RecipeEditorScreen } from '../screens/recipes/RecipeEditorScreen';
import { RecipeScreen } from '../screens/recipes/RecipeScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ScheduledRemindersScreen } from '../screens/reminders/ScheduledRemindersScreen';
import type { RootStackParamList } from './routes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Day" component={DayScreen} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="Memory" component={MemoryScreen} />
      <Stack.Screen name="Recorder" component={RecorderScreen} />
      {/* A swipe across the screen would compete with the seek bar. */}
      <Stack.Screen
        name="Recording"
        component={RecordingScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Recipe" component={RecipeScreen} />
      <Stack.Screen name="RecipeBuilder" component={RecipeBuilderScreen} />
      <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
      <Stack.Screen name="Recipes" component={RecipesScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="ScheduledReminders" component={ScheduledRemindersScreen} />
    </Stack.Navigator>
  );
}
