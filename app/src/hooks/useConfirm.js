import { useContext } from 'react';
import { ConfirmContext } from '../context/ConfirmContext.js';

/** Returns `requestConfirmation(props)`, which opens a ConfirmSheet with those props. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
