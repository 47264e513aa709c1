import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type CalendarStackParamList = {
  Calendar: undefined;
};

const Stack = createNativeStackNavigator<CalendarStackParamList>();

export function CalendarStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Calendar" component={CalendarScreen} />
    </Stack.Navigator>
  );
}
