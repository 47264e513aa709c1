import { createContext, useContext, type PropsWithChildren } from 'react';

import type { AppServices } from '../services/appServices';

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor.');
  }
  return services;
}
