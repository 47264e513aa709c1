import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type LearnStackParamList = {
  Learn: undefined;
};

const Stack = createNativeStackNavigator<LearnStackParamList>();

function LearnScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TabHeader title={t('tabs.learn')} />} />;
}

export function LearnStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Learn" component={LearnScreen} />
    </Stack.Navigator>
  );
}
