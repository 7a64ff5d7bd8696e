import { useState } from 'react';
import ActionSheet from '../ActionSheet.js';
import IconButton from '../IconButton.js';

/** A "…" button named `label` that opens an ActionSheet of `actions`. False elements of `actions` are omitted. */
export default function RecordMenu({ label, title, actions }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet isVisible title={title} actions={actions.filter(Boolean)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
