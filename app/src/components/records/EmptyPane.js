import { View } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Fills the detail pane of a SplitView while no record is selected. */
export default function EmptyPane({ icon, message }) {
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-fill">
        <Icon name={icon} size={44} tone="muted" />
      </View>
      <AppText variant="small" tone="muted" className="max-w-[292px] text-center">
        {message}
      </AppText>
    </View>
  );
}
