import { createContext, useEffect } from 'react';
import { getAppServices } from '../services/getAppServices.js';

export const PlatformContext = createContext(null);

export default function AppServicesProvider({ platform, children }) {
  useEffect(() => {
    getAppServices(platform).session.start();
  }, [platform]);

  return <PlatformContext value={platform}>{children}</PlatformContext>;
}
