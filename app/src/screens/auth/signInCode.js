export const CODE_LENGTH = 6;

const FULL_CODE_PATTERN = /\d{3}[\s-]?\d{3}(?!\d)/;

/** Returns the code after one cell's text became `cellText` by typing, pasting or autofill. */
export function applyCellText(code, cellText) {
  const codeText = cellText.match(FULL_CODE_PATTERN)?.[0] ?? cellText;
  const digits = codeText.replace(/\D/g, '');
  // A cell holds two digits when the second was typed before the focus moved on.
  const isTyped = digits.length <= 2;
  const nextCode = isTyped ? code + digits.slice(-1) : digits;
  return nextCode.slice(0, CODE_LENGTH);
}
