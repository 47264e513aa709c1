import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import { EmailCodeScreen } from '../screens/email/EmailCodeScreen';
import { EmailScreen } from '../screens/email/EmailScreen';
import { AccountStepScreen } from '../screens/onboarding/AccountStepScreen';
import { LanguageStepScreen } from '../screens/onboarding/LanguageStepScreen';
import { MovementStepScreen } from '../screens/onboarding/MovementStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { SessionEndedScreen } from '../screens/recovery/SessionEndedScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

/** These screens sign in during onboarding, and add an address to the account afterwards. */
export type EmailParamList = {
  Email: undefined;
  EmailCode: { email: string };
};

type OnboardingStackParamList = EmailParamList & {
  Welcome: undefined;
  MovementStep: undefined;
  LanguageStep: undefined;
  AccountStep: undefined;
  SessionEnded: undefined;
};

export type OnboardingScreenProps = NativeStackScreenProps<OnboardingStackParamList>;

const Stack = createNativeStackNavigator<OnboardingStackParamList>();

export function OnboardingStack({
  initialRouteName,
}: {
  initialRouteName: 'Welcome' | 'SessionEnded';
}) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="MovementStep" component={MovementStepScreen} />
      <Stack.Screen name="LanguageStep" component={LanguageStepScreen} />
      <Stack.Screen name="AccountStep" component={AccountStepScreen} />
      <Stack.Screen name="SessionEnded" component={SessionEndedScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    </Stack.Navigator>
  );
}
