import { useState } from 'react';
import { Keyboard } from 'react-native';
import ActionSheet from './ActionSheet.js';
import IconButton from './IconButton.js';

/**
 * A header button named `label` that opens an ActionSheet. False elements of `actions` are omitted, and the button is
 * hidden when none remains. `onOpen` receives the press event.
 */
export default function ActionMenu({ icon = 'ellipsis-horizontal', label, title = label, actions, onOpen, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);

  function handlePress(event) {
    Keyboard.dismiss();
    onOpen?.(event);
    setIsOpen(true);
  }

  return (
    <>
      {availableActions.length > 0 && <IconButton icon={icon} label={label} onPress={handlePress} />}
      {isOpen && (
        <ActionSheet isVisible title={title} actions={availableActions} onClose={() => setIsOpen(false)}>
          {children}
        </ActionSheet>
      )}
    </>
  );
}
