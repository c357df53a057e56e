import { useDataLayer } from './dataLayer';
import type { DeviceServices } from '../services/types';

export function useDeviceServices(): DeviceServices {
  return useDataLayer().services;
}
