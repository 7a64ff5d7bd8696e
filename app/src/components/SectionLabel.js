import AppText from './AppText.js';

export default function SectionLabel({ children, className = 'mb-2 mt-[18px]' }) {
  return (
    <AppText role="heading" variant="label" tone="muted" className={className}>
      {children}
    </AppText>
  );
}
