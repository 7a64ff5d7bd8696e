import { View } from 'react-native';
import AppText from './AppText.js';
import ProgressBar from './ProgressBar.js';

/** `progress` runs from 0 to 1. */
export default function ProgressCard({ title, detail, progress, className = '' }) {
  return (
    <View className={`gap-2.5 rounded-card bg-fill p-4 ${className}`}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="rowTitle" className="shrink">
          {title}
        </AppText>
        <AppText variant="meta" tone="secondary">
          {detail}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={title} />
    </View>
  );
}
