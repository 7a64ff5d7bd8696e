import { Pressable, View } from 'react-native';
import { useCloseSheet } from '../hooks/useCloseSheet.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import SelectionMark from './SelectionMark.js';
import Sheet from './Sheet.js';

function ActionRow({ action }) {
  const { label, description, icon, left, isDestructive, isSelected, onPress } = action;
  const closeSheet = useCloseSheet();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={description}
      onPress={() => closeSheet(onPress)}
      className="min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      {icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : left}
      <View className="flex-1">
        <AppText variant="rowTitle" tone={isDestructive ? 'danger-ink' : 'ink'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="meta" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected !== undefined && (
        <View className="w-11 items-center">
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </Pressable>
  );
}

/**
 * `actions` is `[{ label, onPress, key?, description?, icon?, left?, isDestructive?, isSelected? }]`.
 * `onPress` runs after the sheet has hidden. `children` go above the actions.
 */
export default function ActionSheet({ actions, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {actions.map((action) => (
        <ActionRow key={action.key ?? action.label} action={action} />
      ))}
    </Sheet>
  );
}
