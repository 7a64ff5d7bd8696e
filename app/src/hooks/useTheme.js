import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext.js';

/** Returns `{ scheme, isDark, colours }` of the nearest ThemeScope. */
export function useTheme() {
  return useContext(ThemeContext);
}
