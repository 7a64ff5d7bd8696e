import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { LAYOUT, SHADOWS } from '../constants/theme.js';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import ThemeScope from './ThemeScope.js';

const GAP = 12;

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: LAYOUT.gutter, right: LAYOUT.gutter, alignItems: 'center' },
  content: { maxWidth: '100%' },
  withAction: { pointerEvents: 'box-none' },
  withoutAction: { pointerEvents: 'none' },
});

/** Dark in both themes. It floats above the home bar, the keyboard and the bottom `clearance` points of the window. */
export default function Toast({ message, isError, clearance, actionLabel, onActionPress }) {
  const { aboveHomeBar } = useBottomOffsets();
  const bottom = Math.max(clearance, aboveHomeBar) + GAP;
  return (
    <View
      testID="toast-frame"
      style={[styles.frame, actionLabel ? styles.withAction : styles.withoutAction, { bottom }]}
    >
      <KeyboardStickyView style={styles.content}>
        <ThemeScope scheme="dark" className="max-w-full">
          <View
            role="alert"
            className="max-w-form flex-row items-center gap-2.5 rounded-card border border-border bg-tile px-4"
            style={SHADOWS.floating}
          >
            <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone={isError ? 'danger-ink' : 'success-ink'} />
            <AppText variant="small" className="shrink py-3.5">
              {message}
            </AppText>
            {actionLabel && (
              <Pressable
                role="button"
                aria-label={actionLabel}
                onPress={onActionPress}
                className="min-h-11 min-w-11 justify-center pl-3 active:opacity-60"
              >
                <AppText variant="rowTitle" tone="link">
                  {actionLabel}
                </AppText>
              </Pressable>
            )}
          </View>
        </ThemeScope>
      </KeyboardStickyView>
    </View>
  );
}
