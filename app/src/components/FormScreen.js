import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';
import BottomBar from './BottomBar.js';
import Button from './Button.js';
import Screen from './Screen.js';
import ScreenHeader from './ScreenHeader.js';
import ScrollColumn from './ScrollColumn.js';

const KEYBOARD_GAP = 12;

/** A header, optional `pinnedContent`, a scrolling column of fields and a submit button that rides on the keyboard. */
export default function FormScreen({
  title,
  headerLeft,
  headerRight,
  pinnedContent,
  note,
  submitLabel,
  submitIcon,
  isSubmitting,
  isSubmitDisabled,
  submitVariant,
  onSubmit,
  children,
}) {
  const { aboveHomeBar } = useBottomOffsets();
  return (
    <Screen>
      <ScreenHeader title={title} left={headerLeft} right={headerRight} />
      {pinnedContent && <View className="w-full max-w-form self-center px-gutter pb-3.5">{pinnedContent}</View>}
      <ScrollColumn bottomOffset={0} className="gap-3.5">
        {children}
      </ScrollColumn>
      <KeyboardStickyView offset={{ opened: aboveHomeBar - KEYBOARD_GAP }}>
        <BottomBar note={note} isNarrow>
          <Button
            label={submitLabel}
            icon={submitIcon}
            variant={submitVariant}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
            className="flex-1"
          />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
