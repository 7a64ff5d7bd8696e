import { useState } from 'react';
import ActionSheet from './ActionSheet.js';
import ListRow from './ListRow.js';

/** A ListRow that opens a sheet of `options`, which have the form of an ActionSheet's actions. */
export default function SelectRow({ icon, title, subtitle, options }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet isVisible title={title} actions={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
