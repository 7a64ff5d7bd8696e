import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

const VARIANT_CLASSES = {
  largeTitle: 'font-extrabold text-large-title tracking-[-0.6px]',
  headline: 'font-extrabold text-headline tracking-[-0.4px]',
  title: 'font-bold text-title tracking-[-0.2px]',
  header: 'font-bold text-header tracking-[-0.2px]',
  cardTitle: 'font-bold text-card-title',
  rowTitle: 'font-semibold text-row-title',
  body: 'font-regular text-body',
  small: 'font-regular text-small',
  meta: 'font-regular text-meta',
  metaStrong: 'font-semibold text-meta',
  caption: 'font-semibold text-label',
  label: 'font-bold text-label uppercase tracking-[0.8px]',
};

/** `tone` is a colour token. Use `className` for layout and alignment only. */
export default function AppText({ variant = 'body', tone = 'ink', className = '', style, ...textProps }) {
  const { colours } = useTheme();
  return (
    <Text
      // Avoids a single word on a paragraph's last line.
      lineBreakStrategyIOS="push-out"
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colours[tone] }, style]}
      {...textProps}
    />
  );
}
