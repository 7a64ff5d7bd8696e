// Conservative estimates of the space that text needs. The print engine runs no JavaScript and does the real wrapping,
// so pagination relies on character widths that exceed those of the system fonts.

export const LINE_HEIGHT = 1.45;

const MIN_FONT_SIZE_PX = 7;

// The first matching pattern applies.
const CHARACTER_WIDTHS_EM = [
  [/[ .,:;'!()fijlrt-]/, 0.36],
  [/[MWmw@%]/, 1.02],
  [/[a-z0-9]/, 0.58],
  [/\p{Nonspacing_Mark}/u, 0.1],
  // Hebrew and Arabic.
  [/[\u0590-\u06FF]/, 0.7],
  // The rest of ASCII, other lower case, the northern Indic scripts, Thai and Lao.
  [/[!-~\p{Lowercase_Letter}\u0904-\u0AF9\u0E01-\u0EDF]/u, 0.88],
  // Other European capitals, punctuation, Chinese, Japanese and Korean.
  [/[\u0080-\u058F\u2010-\u2027\u3000-\uD7FF\uFF00-\uFFEF]/, 1.05],
  // Long dashes, Arabic word ligatures and cuneiform.
  [/[\u2E3A\u2E3B\uFDF0-\uFDFD\u{12000}-\u{1247F}]/u, 8],
];
const OTHER_CHARACTER_WIDTH_EM = 1.4;

function getCharacterWidthEm(character) {
  return CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_CHARACTER_WIDTH_EM;
}

function getTextWidthEm(text) {
  return [...text].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

/** Splits `text` into parts that each fit on one printed line. Joining the parts gives `text` again. */
export function splitIntoLines(text, { widthPx, fontSizePx }) {
  const lines = [];
  let line = '';
  let lineWidthEm = 0;
  for (const character of text) {
    if (character === '\n') {
      lines.push(line + character);
      line = '';
      lineWidthEm = 0;
      continue;
    }
    lineWidthEm += getCharacterWidthEm(character);
    // A space at the end of a line takes no width.
    if (character !== ' ' && lineWidthEm * fontSizePx > widthPx) {
      const breakIndex = line.lastIndexOf(' ') + 1 || line.length;
      lines.push(line.slice(0, breakIndex));
      line = line.slice(breakIndex);
      lineWidthEm = getTextWidthEm(line + character);
    }
    line += character;
  }
  return line ? [...lines, line] : lines;
}

export function estimateHeightPx(text, { widthPx, fontSizePx }) {
  return splitIntoLines(text, { widthPx, fontSizePx }).length * fontSizePx * LINE_HEIGHT;
}

/** Returns `{ text, fontSizePx, heightPx }` for the largest size up to `fontSizePx` that fits `maxHeightPx`. */
export function fitText(text, { widthPx, fontSizePx, maxHeightPx }) {
  const heightPx = estimateHeightPx(text, { widthPx, fontSizePx });
  if (heightPx <= maxHeightPx || fontSizePx <= MIN_FONT_SIZE_PX) return { text, fontSizePx, heightPx };
  return fitText(text, { widthPx, fontSizePx: fontSizePx - 1, maxHeightPx });
}
