import { Pressable } from 'react-native';
import Icon from './Icon.js';

const VARIANTS = {
  fill: { classes: 'bg-fill', tone: 'ink' },
  plain: { classes: 'bg-transparent', tone: 'secondary' },
  accent: { classes: 'bg-accent', tone: 'on-accent' },
  overlay: { classes: 'bg-scrim', tone: 'white' },
};

export default function IconButton({
  icon,
  label,
  variant = 'fill',
  isDisabled = false,
  className = '',
  ...pressableProps
}) {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${classes} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
