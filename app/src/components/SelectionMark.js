import { View } from 'react-native';
import Icon from './Icon.js';

/** The tick or empty ring beside one of several exclusive options. */
export default function SelectionMark({ isSelected }) {
  if (!isSelected) return <View className="h-6 w-6 rounded-full border-[1.5px] border-muted" />;
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
      <Icon name="checkmark-sharp" size={16} tone="on-accent" />
    </View>
  );
}
