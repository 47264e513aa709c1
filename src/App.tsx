import { InterfaceRoot } from './components/InterfaceRoot';
import { ServicesProvider, useServices } from './contexts/ServicesContext';
import { SessionProvider, useSessionStatus } from './contexts/SessionContext';
import { usePreferences } from './hooks/account/usePreferences';
import { useProfile } from './hooks/account/useProfile';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesProvider services={services}>
      <SessionProvider>
        <AppInterface />
      </SessionProvider>
    </ServicesProvider>
  );
}

function AppInterface() {
  const { lifecycle } = useServices();
  const { language, appearance } = usePreferences();
  const status = useSessionStatus();

  return (
    <InterfaceRoot language={language} appearance={appearance}>
      {status === 'signedIn' && <ProfileSync />}
      {status !== 'loading' && (
        <NavigationRoot onReady={lifecycle.hideSplashScreen}>
          <RootNavigator />
        </NavigationRoot>
      )}
    </InterfaceRoot>
  );
}

/** Keeps the profile query active, which sends changed preferences to the server. */
function ProfileSync() {
  useProfile();
  return null;
}
