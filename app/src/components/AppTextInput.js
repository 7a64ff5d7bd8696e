import { TextInput } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

// The field around the input draws the focus ring.
const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 };

/** An undecorated TextInput in the theme's type and colours. */
export default function AppTextInput({ className = '', ...inputProps }) {
  const { colours, scheme } = useTheme();
  return (
    <TextInput
      className={`min-w-0 flex-1 font-regular text-[15px] text-ink ${className}`}
      style={NO_OUTLINE}
      placeholderTextColor={colours.muted}
      cursorColor={colours.ink}
      keyboardAppearance={scheme}
      {...inputProps}
    />
  );
}
