import { View } from 'react-native';
import Icon from './Icon.js';

export default function IconTile({ icon, isDestructive = false }) {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-tile ${isDestructive ? 'bg-danger-tint' : 'bg-tile'}`}
    >
      <Icon name={icon} tone={isDestructive ? 'danger-ink' : 'ink'} />
    </View>
  );
}
