import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** `tone` is a stage, or 'neutral', 'info', 'success', 'warning' or 'danger'. */
export default function Badge({ label, icon, tone = 'neutral', className = '' }) {
  const { colours } = useTheme();
  const backgroundColor = tone === 'neutral' ? colours.tile : colours[`${tone}-tint`];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-badge px-2 py-[3px] ${className}`}
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} size={14} tone={`${tone}-ink`} />}
      <AppText variant="caption" tone={`${tone}-ink`} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
