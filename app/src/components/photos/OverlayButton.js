import { Pressable } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** A labelled button that stays readable on any photo. */
export default function OverlayButton({ label, icon, onPress, className = '' }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-full bg-scrim px-3.5 active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={17} tone="white" />
      <AppText variant="metaStrong" tone="white" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}
