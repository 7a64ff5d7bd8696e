import { createElement } from './createElement.js';
import { showSystemAlert, showSystemDialog } from './showSystemDialog.js';
import { switchStore } from './switchStore.js';

const STATUS_BY_ACTION = { 'Don’t Allow': 'denied', Allow: 'granted' };

function createPermission(switchName, prompt) {
  const getStatus = () => switchStore.getState()[switchName];

  async function requestPermission() {
    // A phone shows one permission prompt at a time.
    await navigator.locks.request('permission-prompt', async () => {
      if (getStatus() !== 'undetermined') return;
      const action = await showSystemAlert({ ...prompt, actions: Object.keys(STATUS_BY_ACTION) });
      if (action) switchStore.update({ [switchName]: STATUS_BY_ACTION[action] });
    });
    return getStatus();
  }

  return { getPermission: async () => getStatus(), requestPermission };
}

export const cameraPermission = createPermission('cameraPermission', {
  title: '“Workmark” would like to access the camera',
  message: 'Workmark uses the camera to photograph your work.',
});

export const locationPermission = createPermission('locationPermission', {
  title: 'Allow “Workmark” to use your location?',
  message: 'Workmark records where each photo was taken.',
});

function createPermissionRow(switchName, label) {
  const checkbox = createElement('input', {
    type: 'checkbox',
    checked: switchStore.getState()[switchName] === 'granted',
    onchange: () => switchStore.update({ [switchName]: checkbox.checked ? 'granted' : 'denied' }),
  });
  return createElement('label', { className: 'system-row' }, [label, checkbox]);
}

/** Resolves once the settings are open, as on a phone. */
export async function openSettings() {
  showSystemDialog({
    variant: 'sheet',
    title: 'Allow Workmark to access',
    content: [createPermissionRow('cameraPermission', 'Camera'), createPermissionRow('locationPermission', 'Location')],
    actions: ['Back to Workmark'],
  });
}
