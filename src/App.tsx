import { InterfaceRoot } from './components/InterfaceRoot';
import { ServicesProvider } from './contexts/ServicesContext';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesProvider services={services}>
      <InterfaceRoot language="en" appearance="system">
        <NavigationRoot onReady={services.lifecycle.hideSplashScreen}>
          <RootNavigator />
        </NavigationRoot>
      </InterfaceRoot>
    </ServicesProvider>
  );
}
