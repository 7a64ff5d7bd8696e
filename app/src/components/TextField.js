import { useState } from 'react';
import { View } from 'react-native';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import FieldError from './FieldError.js';
import Icon from './Icon.js';

const COUNTER_THRESHOLD_RATIO = 0.8;

function getBorderClass(error, isFocused) {
  if (error) return 'border-danger-ink';
  return isFocused ? 'border-accent' : 'border-fill';
}

function getHeightClasses(multiline, isCompact) {
  if (!multiline) return 'min-h-[46px]';
  return `max-h-[191px] leading-[21px] ${isCompact ? 'min-h-[46px] py-3' : 'min-h-[86px] py-[11px]'}`;
}

/**
 * Other props go to the TextInput. `characterLimit` shows a counter near the limit and never truncates.
 * A `multiline` field starts three lines high, or one with `isCompact`, and grows with its text.
 */
export default function TextField({
  label,
  value,
  error,
  hint,
  icon,
  characterLimit,
  multiline = false,
  isCompact = false,
  onFocus,
  onBlur,
  className = '',
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isCounterVisible = characterLimit !== undefined && value.length >= characterLimit * COUNTER_THRESHOLD_RATIO;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row justify-between gap-2">
        <AppText variant="label" tone="muted" className="shrink" aria-hidden>
          {label}
        </AppText>
        {isCounterVisible && (
          <AppText variant="caption" tone={value.length > characterLimit ? 'danger-ink' : 'muted'}>
            {value.length} / {characterLimit}
          </AppText>
        )}
      </View>
      <View className={`flex-row items-center rounded-input border-2 bg-fill ${getBorderClass(error, isFocused)}`}>
        {icon && (
          <View className={`-mr-0.5 pl-3 ${multiline ? 'self-start pt-3.5' : ''}`}>
            <Icon name={icon} size={18} />
          </View>
        )}
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          value={value}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          className={`px-3 ${getHeightClasses(multiline, isCompact)}`}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="meta" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
