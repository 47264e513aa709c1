import { InterfaceRoot } from './components/InterfaceRoot';
import { ServicesProvider } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionContext';
import { usePreferences } from './hooks/account/usePreferences';
import { SessionGate } from './navigation/SessionGate';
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
  const { language, appearance } = usePreferences();
  return (
    <InterfaceRoot language={language} appearance={appearance}>
      <SessionGate />
    </InterfaceRoot>
  );
}
