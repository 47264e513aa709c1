import { render } from '@testing-library/react-native';

import { App } from '../src/App';
import { createFakeServices, type FakeServices } from './createFakeServices';

/** Renders the whole app on fake services. */
export function renderApp(services: FakeServices = createFakeServices()): FakeServices {
  render(<App services={services} />);
  return services;
}
