import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../constants/theme.js';
import { SheetContext } from '../context/SheetContext.js';
import { useLayout } from '../hooks/useLayout.js';
import { useSheetQueue } from '../hooks/useSheetQueue.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import ThemeScope from './ThemeScope.js';

const SHOW_DURATION_MS = 240;
const HIDE_DURATION_MS = 180;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { paddingHorizontal: LAYOUT.gutter, paddingTop: 4, paddingBottom: 4 },
  frame: { flex: 1, alignItems: 'center' },
});

/**
 * A bottom sheet, or a centred dialog on a tablet. Its content calls `useCloseSheet()` to close it.
 * iOS drops a modal or share sheet presented during a dismissal, so `onClose` and then the action run once it has hidden.
 * Pass `isScrollable={false}` when the content is a list of its own.
 */
export default function Sheet({ isVisible, onClose, title, footer, isScrollable = true, children }) {
  const { t } = useTranslation();
  const { scheme, isDark } = useTheme();
  const { isTablet, width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const { isFirst } = useSheetQueue(isVisible);
  const [dismissal, setDismissal] = useState(null);
  const bottomPadding = { paddingBottom: isTablet ? LAYOUT.gutter : Math.max(insets.bottom, LAYOUT.gutter) };
  const isScrollViewLast = isScrollable && !footer;

  // The first request wins, so a second tap during the animation cannot replace the chosen action.
  const closeSheet = (action) => setDismissal((current) => current ?? { action });
  const handleCancel = () => closeSheet();

  function handleHidden() {
    if (!dismissal) return;
    setDismissal(null);
    onClose();
    dismissal.action?.();
  }

  // `onModalHide` runs before iOS has dismissed the view controller, and only iOS has `onDismiss`.
  const hiddenEventProps = Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };

  return (
    <Modal
      isVisible={isVisible && isFirst && !dismissal}
      onBackdropPress={handleCancel}
      onBackButtonPress={handleCancel}
      {...hiddenEventProps}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={SHOW_DURATION_MS}
      animationOutTiming={HIDE_DURATION_MS}
      backdropTransitionInTiming={SHOW_DURATION_MS}
      backdropTransitionOutTiming={HIDE_DURATION_MS}
      backdropOpacity={isDark ? 0.7 : 0.5}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      {/* An Android modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.frame,
            { justifyContent: isTablet ? 'center' : 'flex-end', paddingTop: insets.top + LAYOUT.gutter },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={handleCancel} style={StyleSheet.absoluteFill} />
          <ThemeScope scheme={scheme} className="w-full max-w-form shrink">
            <SheetContext value={closeSheet}>
              <View
                onAccessibilityEscape={handleCancel}
                className={`shrink border-border bg-page ${isTablet ? 'mb-gutter rounded-sheet border' : 'rounded-t-sheet border-t'}`}
                style={isScrollViewLast ? undefined : bottomPadding}
              >
                <View className="flex-row items-center gap-3 px-gutter pb-2 pt-3.5">
                  <AppText role="heading" variant="title" numberOfLines={3} className="flex-1 py-2">
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('common.close')} onPress={handleCancel} className="self-start" />
                </View>
                {isScrollable ? (
                  <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, isScrollViewLast && bottomPadding]}
                  >
                    {children}
                  </ScrollView>
                ) : (
                  children
                )}
                {footer && <View className="px-gutter pt-4">{footer}</View>}
              </View>
            </SheetContext>
          </ThemeScope>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
