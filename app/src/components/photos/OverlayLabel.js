import { View } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Short text that stays readable on any photo. */
export default function OverlayLabel({ label, icon, iconTone = 'white', className = '', ...viewProps }) {
  return (
    <View
      className={`pointer-events-none max-w-full flex-row items-center gap-1.5 rounded-badge bg-scrim px-2.5 py-1.5 ${className}`}
      {...viewProps}
    >
      {icon && <Icon name={icon} size={14} tone={iconTone} />}
      <AppText variant="caption" tone="white" numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
