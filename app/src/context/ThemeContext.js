import { createContext } from 'react';
import { COLOURS } from '../constants/theme.js';

export const THEMES = {
  light: { scheme: 'light', isDark: false, colours: COLOURS.light },
  dark: { scheme: 'dark', isDark: true, colours: COLOURS.dark },
};

export const ThemeContext = createContext(THEMES.light);
