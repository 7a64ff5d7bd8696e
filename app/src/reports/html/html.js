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

function serialiseValue(value) {
  if (Array.isArray(value)) return value.map(serialiseValue).join('');
  if (value instanceof HtmlFragment) return value.source;
  if (value === null || value === undefined || value === false) return '';
  return escapeHtml(value);
}

/** Nested fragments are kept, arrays are joined, and null, undefined and false render nothing. */
export function html(strings, ...values) {
  return new HtmlFragment(strings.map((string, index) => string + serialiseValue(values[index])).join(''));
}

/** Marks `source` as already safe. */
export function trustHtml(source) {
  return new HtmlFragment(source);
}

/** Renders a result of `fitText`. */
export function renderFittedText(className, { text, fontSizePx }) {
  return html`<div class="text ${className}" dir="auto" style="font-size: ${fontSizePx}px">${text}</div>`;
}
