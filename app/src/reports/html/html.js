// A template tag that escapes every interpolated value, so user text cannot become markup by omission.
import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

// Unlike `join`, `+` does not copy its operands, and a fragment can hold megabytes of image data.
function concatenate(strings) {
  return strings.reduce((result, string) => result + string, '');
}

/** Report HTML is ASCII: one other character would double the memory of a string that holds megabytes of base64. */
export function escapeNonAscii(source) {
  return source.replace(/[\u0080-\u{10FFFF}]/gu, (character) => `&#${character.codePointAt(0)};`);
}

function serialiseValue(value) {
  if (Array.isArray(value)) return concatenate(value.map(serialiseValue));
  if (value instanceof HtmlFragment) return value.source;
  if (value === null || value === undefined || value === false) return '';
  return escapeNonAscii(escapeHtml(value));
}

/** Nested fragments are kept, arrays are joined, and null, undefined and false render nothing. */
export function html(strings, ...values) {
  return new HtmlFragment(
    concatenate(strings.map((string, index) => escapeNonAscii(string) + serialiseValue(values[index]))),
  );
}

/** Marks `source` as already safe and ASCII. */
export function trustHtml(source) {
  return new HtmlFragment(source);
}

/** Base64 has no character that needs escaping. */
export function renderDataUri(mimeType, base64) {
  return trustHtml(`data:${mimeType};base64,${base64}`);
}

/** The SVG gives the image the proportions of `widthPx` and `heightPx`, so `dataUri` can be a proxy of any size. */
export function renderPhotoImage(className, { dataUri, widthPx, heightPx }) {
  return html`<svg class="${className}" viewBox="0 0 ${widthPx} ${heightPx}">
    <image href="${dataUri}" width="${widthPx}" height="${heightPx}" preserveAspectRatio="none" />
  </svg>`;
}

/** Renders a result of `fitText`. */
export function renderFittedText(className, { text, fontSizePx }) {
  return html`<div class="text ${className}" dir="auto" style="font-size: ${fontSizePx}px">${text}</div>`;
}
