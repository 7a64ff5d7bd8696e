import { useContext } from 'react';
import { PlatformContext } from '../context/AppServicesProvider.js';

export function usePlatform() {
  return useContext(PlatformContext);
}
