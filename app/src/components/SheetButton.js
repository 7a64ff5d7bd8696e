import { useCloseSheet } from '../hooks/useCloseSheet.js';
import Button from './Button.js';

/** A Button that closes the enclosing Sheet and then calls `onPress`. */
export default function SheetButton({ onPress, ...buttonProps }) {
  const closeSheet = useCloseSheet();
  return <Button onPress={() => closeSheet(onPress)} {...buttonProps} />;
}
