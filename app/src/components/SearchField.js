import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppTextInput from './AppTextInput.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

/** `placeholder` is also the accessibility label. */
export default function SearchField({ value, onChangeText, placeholder, className = '', ...inputProps }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-input border-2 bg-fill pl-3 ${isFocused ? 'border-accent' : 'border-fill'} ${className}`}
    >
      <Icon name="search-outline" size={18} tone="muted" />
      <AppTextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] px-2.5"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
