import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type AskStackParamList = {
  Ask: undefined;
};

const Stack = createNativeStackNavigator<AskStackParamList>();

function AskScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TabHeader title={t('tabs.ask')} />} />;
}

export function AskStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Ask" component={AskScreen} />
    </Stack.Navigator>
  );
}
