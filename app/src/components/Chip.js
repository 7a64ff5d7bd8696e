import { Pressable, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';

/**
 * A 38-high pill in a 44-high touch target. `role` is 'button', 'tab' or 'radio'.
 * With `isStretched` it has minimal padding and takes a share of its row's free width.
 */
export default function Chip({
  label,
  count,
  icon,
  isSelected = false,
  isStretched = false,
  role = 'button',
  ...pressableProps
}) {
  const text = count === undefined ? label : `${label} ${count}`;
  const tone = isSelected ? 'on-accent' : 'ink';
  const selectionProps = role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Pressable
      role={role}
      accessibilityLabel={text}
      className={`min-h-11 justify-center active:opacity-70 ${isStretched ? 'grow' : ''}`}
      {...selectionProps}
      {...pressableProps}
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border ${isStretched ? 'px-1.5' : 'px-[13px]'} ${isSelected ? 'border-accent bg-accent' : 'border-border bg-page'}`}
      >
        {icon && <Icon name={icon} size={17} tone={tone} />}
        <AppText variant="metaStrong" tone={tone} numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}
