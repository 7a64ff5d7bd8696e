import { useContext } from 'react';
import { SheetContext } from '../context/SheetContext.js';

/** Returns `closeSheet(action?)` for the enclosing Sheet. `action` runs once that sheet has hidden. */
export function useCloseSheet() {
  return useContext(SheetContext);
}
