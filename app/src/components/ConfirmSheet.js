import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText.js';
import Sheet from './Sheet.js';
import SheetButton from './SheetButton.js';

/** `onConfirm` runs after the sheet has hidden. Without `confirmLabel` the sheet only explains. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const buttons = (
    <View className="flex-row flex-wrap-reverse gap-2.5">
      <SheetButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        className="min-w-[45%] max-w-full grow"
      />
      {confirmLabel && (
        <SheetButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          className="min-w-[45%] max-w-full grow"
        />
      )}
    </View>
  );
  return (
    <Sheet footer={buttons} {...sheetProps}>
      <AppText tone="secondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
