import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** `tone` is as for Badge. `action` holds the props of a Button; `children` follow it. */
export default function EmptyState({ icon, title, message, tone = 'warning', action, className = '', children }) {
  const { colours } = useTheme();
  return (
    <View className={`w-full max-w-[356px] grow items-center justify-center gap-3 self-center px-8 py-8 ${className}`}>
      <View
        className="mb-1 h-[104px] w-[104px] items-center justify-center rounded-full"
        style={{ backgroundColor: colours[`${tone}-tint`] }}
      >
        <Icon name={icon} size={44} tone={`${tone}-ink`} />
      </View>
      <AppText role="heading" variant="title" className="max-w-full text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="small" tone="secondary" className="max-w-full text-center">
          {message}
        </AppText>
      )}
      {action && <Button className="mt-2 min-w-[210px]" {...action} />}
      {children}
    </View>
  );
}
