import { STAGES } from '@workmark/domain';
import { View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';

/** One segment per stage, in proportion to its photo count. A grey track when there are no photos. */
export default function StageBar({ stageCounts }) {
  const { colours } = useTheme();
  const stages = STAGES.filter((stage) => stageCounts?.[stage] > 0);
  return (
    <View className="h-1.5 flex-1 flex-row gap-0.5">
      {stages.length === 0 && <View className="flex-1 rounded-full bg-border" />}
      {stages.map((stage) => (
        <View
          key={stage}
          className="min-w-1.5 rounded-full"
          style={{ flex: stageCounts[stage], backgroundColor: colours[stage] }}
        />
      ))}
    </View>
  );
}
