import nativewindPreset from 'nativewind/preset';
import { COLOURS, FONT_FAMILIES, FONT_SIZES, LAYOUT, RADII } from './src/constants/theme.js';

function mapTokens(tokens, convert) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]));
}

export default {
  content: ['./App.js', './src/**/*.js'],
  presets: [nativewindPreset],
  darkMode: 'class',
  // `font-bold` selects the bold family; a font weight on top of it makes Android fall back to the system font.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeScope sets the variables.
    colors: { transparent: 'transparent', ...mapTokens(COLOURS.light, (_, name) => `var(--colour-${name})`) },
    fontFamily: FONT_FAMILIES,
    fontSize: mapTokens(FONT_SIZES, (sizes) => sizes.map((size) => `${size}px`)),
    extend: {
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      spacing: { gutter: `${LAYOUT.gutter}px` },
      maxWidth: { form: `${LAYOUT.formMaxWidth}px` },
    },
  },
};
