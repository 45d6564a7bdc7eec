import { createContext, useContext } from 'react';
import type { Backend } from './backend/backend';
import type { BillingService } from './billing/billing-service';

/** What an entry point hands to the app. */
export interface Services {
  backend: Backend;
  /** Without it, the plans are shown and cannot be bought. */
  billing?: BillingService;
  /** The address of the web version. */
  webUrl: string;
  /** Told of a screen that failed to draw. Without it, nobody is. */
  reportCrash?(error: unknown): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs AppProviders above it');
  return services;
}
