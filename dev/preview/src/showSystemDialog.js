import { createElement } from './createElement.js';

/**
 * Shows a modal dialog that looks like the operating system's, outside the app's React tree.
 * @param {{ variant: 'alert'|'sheet', title: string, content: Node[], actions: string[] }} options
 * @returns {Promise<string>} The label of the chosen action, or '' when the dialog is dismissed.
 */
export function showSystemDialog({ variant, title, content, actions }) {
  const buttons = actions.map((label) => createElement('button', { value: label }, [label]));
  const dialog = createElement('dialog', { className: `system-dialog system-${variant}`, ariaLabel: title }, [
    createElement('h2', { tabIndex: -1, autofocus: true }, [title]),
    ...content,
    createElement('form', { method: 'dialog' }, buttons),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function showSystemAlert({ title, message, actions }) {
  return showSystemDialog({ variant: 'alert', title, content: [createElement('p', {}, [message])], actions });
}
