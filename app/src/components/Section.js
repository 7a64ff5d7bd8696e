import { View } from 'react-native';
import SectionLabel from './SectionLabel.js';

export default function Section({ title, children }) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <View className="gap-2">{children}</View>
    </View>
  );
}
