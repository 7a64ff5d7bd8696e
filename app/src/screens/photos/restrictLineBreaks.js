const NO_BREAK_SPACE = '\u00A0';

/** Returns `text` with line breaks possible only after a comma, so that a date or a measurement stays whole. */
export function restrictLineBreaks(text) {
  return text
    .split(', ')
    .map((phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
}
