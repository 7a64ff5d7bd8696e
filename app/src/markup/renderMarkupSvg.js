import escapeHtml from 'escape-html';
import { buildMarkupDrawing } from './buildMarkupDrawing.js';

const OVERLAY_STYLE = 'position:absolute;top:0;left:0;width:100%;height:100%;font-weight:700';

/**
 * Returns an `<svg>` that fills its positioned parent and lines up with a photo that is centred and fitted in the
 * same box. Returns an empty string when `markup` is null or empty.
 */
export function renderMarkupSvg(markup, imageSize) {
  if (!markup?.length) return '';
  const { viewBox, primitives } = buildMarkupDrawing(markup, imageSize);
  return `<svg viewBox="${viewBox}" style="${OVERLAY_STYLE}">${primitives.map(renderPrimitive).join('')}</svg>`;
}

function renderPrimitive({ element, attributes, text = '' }) {
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => `${convertToKebabCase(name)}="${escapeHtml(value)}"`,
  );
  return `<${element} ${attributeList.join(' ')}>${escapeHtml(text)}</${element}>`;
}

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
