import { getAppServices } from '../services/getAppServices.js';
import { usePlatform } from './usePlatform.js';

export function useAppServices() {
  return getAppServices(usePlatform());
}
