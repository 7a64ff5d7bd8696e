import AppText from './AppText.js';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="meta" tone="danger-ink">
      {message}
    </AppText>
  );
}
