import { useIsOffline } from '../hooks/useIsOffline.js';
import Banner from './Banner.js';

/** A Banner that is rendered only while the server is unreachable. */
export default function OfflineBanner({ message, tone }) {
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return <Banner icon="cloud-offline-outline" tone={tone} message={message} />;
}
