import { useEffect, type ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { useServices } from '../contexts/ServicesContext';
import { useSessionStatus } from '../contexts/SessionContext';
import { useProfile } from '../hooks/account/useProfile';
import { usePlace } from '../hooks/places/usePlace';
import { useStoredValue } from '../hooks/storage/useStoredValue';
import { LocationStepScreen } from '../screens/location/LocationStepScreen';
import { AccountDeletedScreen } from '../screens/recovery/AccountDeletedScreen';
import { DeletionPendingScreen } from '../screens/recovery/DeletionPendingScreen';
import { KeyLostScreen } from '../screens/recovery/KeyLostScreen';
import { StorageUnavailableScreen } from '../screens/recovery/StorageUnavailableScreen';
import type { SessionStatus } from '../services/account/session';
import { storedAccount } from '../services/account/storedAccount';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingStack } from './OnboardingStack';
import { RootNavigator } from './RootNavigator';

const CONTENT_BY_STATUS: Record<SessionStatus, ReactElement> = {
  loading: <Screen />,
  storageUnavailable: <StorageUnavailableScreen />,
  keyLost: <KeyLostScreen />,
  signedOut: <OnboardingStack initialRouteName="Welcome" />,
  sessionEnded: <OnboardingStack initialRouteName="SessionEnded" />,
  signedIn: <SignedInContent />,
  deletionPending: <DeletionPendingScreen />,
  accountDeleted: <AccountDeletedScreen />,
};

/** Shows what the session's status calls for. No navigation state survives a change of status or user. */
export function SessionGate() {
  const { lifecycle } = useServices();
  const status = useSessionStatus();
  const [{ userId }] = useStoredValue(storedAccount);
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      void lifecycle.hideSplashScreen();
    }
  }, [isLoading, lifecycle]);

  return <NavigationRoot key={`${status}:${userId}`}>{CONTENT_BY_STATUS[status]}</NavigationRoot>;
}

function SignedInContent() {
  // The active profile query sends changed preferences to the server.
  useProfile();
  return usePlace() ? <RootNavigator /> : <LocationStepScreen />;
}
