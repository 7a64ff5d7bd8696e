import { useState } from 'react';
import { ConfirmContext } from '../context/ConfirmContext.js';
import ConfirmSheet from './ConfirmSheet.js';

/** Hosts the ConfirmSheet that `useConfirm` opens. */
export default function ConfirmProvider({ children }) {
  const [sheetProps, setSheetProps] = useState(null);
  return (
    <ConfirmContext value={setSheetProps}>
      {children}
      {sheetProps && <ConfirmSheet isVisible onClose={() => setSheetProps(null)} {...sheetProps} />}
    </ConfirmContext>
  );
}
