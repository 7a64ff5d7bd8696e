import { vars } from 'nativewind';
import { View } from 'react-native';
import { COLOURS } from '../constants/theme.js';
import { ThemeContext, THEMES } from '../context/ThemeContext.js';

function createVariables(colours) {
  return vars(Object.fromEntries(Object.entries(colours).map(([name, colour]) => [`--colour-${name}`, colour])));
}

const VARIABLES = { light: createVariables(COLOURS.light), dark: createVariables(COLOURS.dark) };

/** Gives its children the colours of `scheme` ('light' or 'dark'), as classes and through `useTheme`. */
export default function ThemeScope({ scheme, className = 'flex-1', children }) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className={className} style={VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
