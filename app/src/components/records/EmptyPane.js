import { View } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Fills the detail pane of a SplitView while no record is selected. */
export default function EmptyPane({ icon, message }) {
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      <Icon name={icon} size={44} tone="muted" />
      <AppText variant="small" tone="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
