import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** The headline and explanation that open a form. `tone` is as for Badge. */
export default function FormIntroduction({ icon, tone = 'warning', title, message }) {
  const { colours } = useTheme();
  return (
    <View className="gap-1.5">
      {icon && (
        <View
          className="mb-2.5 mt-2 h-14 w-14 items-center justify-center rounded-card"
          style={{ backgroundColor: colours[`${tone}-tint`] }}
        >
          <Icon name={icon} size={28} tone={`${tone}-ink`} />
        </View>
      )}
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
    </View>
  );
}
