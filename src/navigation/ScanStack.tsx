import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type ScanStackParamList = {
  Scan: undefined;
};

const Stack = createNativeStackNavigator<ScanStackParamList>();

function ScanScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TabHeader title={t('tabs.scan')} />} />;
}

export function ScanStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Scan" component={ScanScreen} />
    </Stack.Navigator>
  );
}
