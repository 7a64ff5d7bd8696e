import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme.js';

/** A decorative Ionicon: the control around it carries the label. `tone` is a colour token. */
export default function Icon({ name, size = 20, tone = 'ink' }) {
  const { colours } = useTheme();
  return <Ionicons name={name} size={size} color={colours[tone]} aria-hidden />;
}
