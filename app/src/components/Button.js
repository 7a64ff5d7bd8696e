import { ActivityIndicator, Pressable } from 'react-native';
import { SHADOWS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const BLOCK_CLASSES = 'min-h-[54px] rounded-card px-4 py-2';

const VARIANTS = {
  primary: {
    classes: `${BLOCK_CLASSES} bg-accent`,
    tone: 'on-accent',
    textVariant: 'cardTitle',
    shadow: SHADOWS.accent,
  },
  secondary: { classes: `${BLOCK_CLASSES} bg-fill`, tone: 'ink', textVariant: 'cardTitle' },
  danger: { classes: `${BLOCK_CLASSES} bg-danger-tint`, tone: 'danger-ink', textVariant: 'cardTitle' },
  link: { classes: 'min-h-11 min-w-11', tone: 'link', textVariant: 'rowTitle' },
  pill: { classes: 'min-h-11 rounded-full bg-accent px-4', tone: 'on-accent', textVariant: 'metaStrong' },
};

// A translucent yellow leaves its label unreadable, so a disabled primary button is grey.
function getDisabledStyles(variant) {
  if (variant === 'primary') return { ...VARIANTS.secondary, tone: 'muted' };
  return { ...VARIANTS[variant], classes: `${VARIANTS[variant].classes} opacity-40` };
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  className = '',
  ...pressableProps
}) {
  const { colours } = useTheme();
  const { classes, tone, textVariant, shadow } = isDisabled ? getDisabledStyles(variant) : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${classes} ${className}`}
      style={shadow}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colours[tone]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} tone={tone} />}
      <AppText variant={textVariant} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
