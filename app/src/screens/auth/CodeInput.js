import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { FONT_FAMILIES, RADII } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { applyCellText, CODE_LENGTH } from './signInCode.js';

const styles = StyleSheet.create({
  row: { gap: 8 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 62,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADII.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontWeight: 'normal',
  },
});

/**
 * Makes the library's cells act as one controlled field. Its own handlers truncate pasted and autofilled
 * codes and throw on Backspace after an empty cell, so they are replaced.
 */
export default function CodeInput({ code, hasError, onChange }) {
  const { t } = useTranslation();
  const { colours, scheme } = useTheme();
  const cellsRef = useRef(null);

  // `setValue` focuses the cell of its last character, so a trailing space selects the first empty cell.
  // `autoFocus` can fire `onFocus` before the ref is set.
  const updateCells = useCallback(() => cellsRef.current?.setValue(`${code} `), [code]);
  useLayoutEffect(updateCells, [updateCells]);

  function handleChangeText(cellText) {
    const nextCode = applyCellText(code, cellText);
    if (nextCode !== code) onChange(nextCode);
  }

  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace') onChange(code.slice(0, -1));
  }

  return (
    <OtpTextInput
      ref={cellsRef}
      inputCount={CODE_LENGTH}
      accessibilityLabel={t('auth.code.label')}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      keyboardAppearance={scheme}
      maxLength={undefined}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onFocus={updateCells}
      tintColor={hasError ? colours['danger-ink'] : colours.accent}
      offTintColor={hasError ? colours['danger-ink'] : colours.fill}
      containerStyle={styles.row}
      textInputStyle={[styles.cell, { color: colours.ink, backgroundColor: colours.fill }]}
    />
  );
}
