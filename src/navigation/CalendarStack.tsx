import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type CalendarStackParamList = {
  Calendar: undefined;
};

const Stack = createNativeStackNavigator<CalendarStackParamList>();

function CalendarScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TabHeader title={t('tabs.calendar')} />} />;
}

export function CalendarStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Calendar" component={CalendarScreen} />
    </Stack.Navigator>
  );
}
