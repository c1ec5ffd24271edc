import { createContext, use } from 'react';
import type { Api } from './api';
import type { Monitor } from './monitor';
import type { RouteProvider } from './route-provider';

/** What an entry hands to the app. */
export interface Services {
  api: Api;
  routeProvider: RouteProvider;
  monitor: Monitor;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was rendered without its services');
  return services;
}

export const useApi = (): Api => useServices().api;
