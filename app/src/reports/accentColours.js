import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { COLOURS } from '../constants/theme.js';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_RULE_CONTRAST = 1.5;
const DARKEN_STEP = 0.02;

function darkenToContrast(hexColour, minContrast) {
  if (colord(hexColour).contrast(COLOURS.light.paper) >= minContrast) return hexColour;
  return darkenToContrast(colord(hexColour).darken(DARKEN_STEP).toHex(), minContrast);
}

/** Returns the colours of rules and of text for `accentColour`, each darkened only as far as white paper requires. */
export function getAccentColours(accentColour) {
  return {
    rule: darkenToContrast(accentColour, MIN_RULE_CONTRAST),
    text: darkenToContrast(accentColour, MIN_TEXT_CONTRAST),
  };
}
