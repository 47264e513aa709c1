import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type MoreStackParamList = {
  More: undefined;
};

const Stack = createNativeStackNavigator<MoreStackParamList>();

function MoreScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TabHeader title={t('tabs.more')} />} />;
}

export function MoreStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="More" component={MoreScreen} />
    </Stack.Navigator>
  );
}
