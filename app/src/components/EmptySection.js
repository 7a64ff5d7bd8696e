import { View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Replaces the rows of a section that has none. */
export default function EmptySection({ icon, message }) {
  return (
    <View className="mb-2 flex-row items-center gap-3 rounded-card border border-dashed border-border p-4">
      <Icon name={icon} tone="muted" />
      <AppText variant="meta" tone="secondary" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
