import { View } from 'react-native';

/** `progress` runs from 0 to 1. `label` is the accessibility label. */
export default function ProgressBar({ progress, label, className = '' }) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
