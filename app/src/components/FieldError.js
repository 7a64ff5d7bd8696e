import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="meta" tone="danger-ink">
      {message}
    </AppText>
  );
}
