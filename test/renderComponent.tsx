import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { InterfaceRoot } from '../src/components/InterfaceRoot';
import { ServicesProvider } from '../src/contexts/ServicesContext';
import type { Language } from '../src/domain/language';
import { createFakeServices } from './createFakeServices';

/** Renders a component that needs the design system but no session or navigator. */
export function renderComponent(element: ReactElement, language: Language = 'en') {
  const services = createFakeServices();
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <InterfaceRoot language={language} appearance="light">
          {children}
        </InterfaceRoot>
      </ServicesProvider>
    );
  }
  render(element, { wrapper: Providers });
  return services;
}
