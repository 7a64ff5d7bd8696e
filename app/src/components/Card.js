import { Pressable, View } from 'react-native';
import { SHADOWS } from '../constants/theme.js';

/** A raised surface without padding. With `onPress` it is a button. */
export default function Card({ onPress, isSelected = false, className = '', ...viewProps }) {
  const classes = `rounded-card border bg-card ${isSelected ? 'border-accent' : 'border-border'} ${className}`;
  const shadow = isSelected ? SHADOWS.selected : SHADOWS.card;
  if (!onPress) return <View className={classes} style={shadow} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`active:opacity-70 ${classes}`}
      style={shadow}
      {...viewProps}
    />
  );
}
