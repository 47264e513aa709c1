import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EmailCodeScreen } from '../screens/email/EmailCodeScreen';
import { EmailScreen } from '../screens/email/EmailScreen';
import { LicenseScreen, type LicenseNotice } from '../screens/licenses/LicenseScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { AboutScreen } from '../screens/more/AboutScreen';
import { AppearanceScreen } from '../screens/more/AppearanceScreen';
import { LanguageScreen } from '../screens/more/LanguageScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MovementScreen } from '../screens/more/MovementScreen';
import { ProfileScreen } from '../screens/more/ProfileScreen';
import { AssistantDataScreen } from '../screens/privacy/AssistantDataScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import type { EmailParamList } from './OnboardingStack';
import type { TabScreenProps } from './routes';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type MoreStackParamList = EmailParamList & {
  More: undefined;
  Profile: undefined;
  Movement: undefined;
  Language: undefined;
  Appearance: undefined;
  Privacy: undefined;
  AssistantData: undefined;
  About: undefined;
  Licenses: undefined;
  License: LicenseNotice;
};

export type MoreScreenProps<Name extends keyof MoreStackParamList> = TabScreenProps<
  MoreStackParamList,
  Name
>;

const Stack = createNativeStackNavigator<MoreStackParamList>();

export function MoreStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      <Stack.Screen name="Movement" component={MovementScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="AssistantData" component={AssistantDataScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />
    </Stack.Navigator>
  );
}
