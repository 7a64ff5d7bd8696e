import { View } from 'react-native';
import Card from '../../../components/Card.js';
import Skeleton from '../../../components/Skeleton.js';

const LEGEND_WIDTH_CLASSES = ['w-1/2', 'w-2/5', 'w-3/5'];

/** The shape of UsageCard. */
export default function UsageSkeleton() {
  return (
    <Card className="gap-4 p-4">
      <View className="gap-2.5">
        <Skeleton className="h-8 w-28 rounded-badge" />
        <Skeleton className="h-3 w-3/5 rounded-full" />
      </View>
      <Skeleton className="h-3 rounded-full" />
      {LEGEND_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="h-[18px] flex-row items-center justify-between">
          <Skeleton className={`h-3 rounded-full ${widthClass}`} />
          <Skeleton className="h-3 w-12 rounded-full" />
        </View>
      ))}
    </Card>
  );
}
