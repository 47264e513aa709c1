// Polyfills for APIs that Hermes lacks. They must load before any other module.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import '@bacons/text-decoder/install';

import './src/theme/global.css';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { registerBackgroundSynchronization } from './src/services/notifications/reminderScheduler';

const services = createNativeServices();
registerBackgroundSynchronization(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
