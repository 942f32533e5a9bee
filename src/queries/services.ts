import { createContext, use } from 'react';
import type { MediaTools } from '../media/tools';
import type { Device } from '../platform/types';
import type { Store } from '../storage/store';
import type { Darkroom } from './darkroom';
import type { PagePreparer } from './page-preparer';
import type { PlanSheets } from './plan-sheets';

export interface Services {
  device: Device;
  store: Store;
  media: MediaTools;
  darkroom: Darkroom;
  preparer: PagePreparer;
  sheets: PlanSheets;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app has not started.');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
