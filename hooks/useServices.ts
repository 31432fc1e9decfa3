import { createContext, use } from 'react';
import { deviceServices, type AppServices } from '@/services/appServices';

export const ServicesContext = createContext<AppServices>(deviceServices);

export function useServices(): AppServices {
  return use(ServicesContext);
}
