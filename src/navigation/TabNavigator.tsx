import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { useAutomaticDatasetRefresh } from '../hooks/kosher/useKosherDataset';
import { useRecorderLifecycle } from '../hooks/recorder/useRecorder';
import { ReminderHost } from '../screens/reminders/ReminderHost';
import { AskStack } from './AskStack';
import { CalendarStack } from './CalendarStack';
import { LearnStack } from './LearnStack';
import { MoreStack } from './MoreStack';
import type { TabParamList } from './routes';
import { ScanStack } from './ScanStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useAutomaticDatasetRefresh();
  useRecorderLifecycle();
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="AskTab" component={AskStack} />
        <Tabs.Screen name="ScanTab" component={ScanStack} />
        <Tabs.Screen name="CalendarTab" component={CalendarStack} />
        <Tabs.Screen name="LearnTab" component={LearnStack} />
        <Tabs.Screen name="MoreTab" component={MoreStack} />
      </Tabs.Navigator>
      <ReminderHost />
    </>
  );
}
