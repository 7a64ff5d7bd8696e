import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

/** A template tag that escapes every value, except fragments that it has made. `false` and null render nothing. */
export function html(strings, ...values) {
  return new HtmlFragment(String.raw({ raw: strings }, ...values.map(renderValue)));
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  return value === false || value === null || value === undefined ? '' : escapeHtml(value);
}
