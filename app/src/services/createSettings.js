import { createStore } from 'zustand/vanilla';
import { ignoreFailure } from './errors.js';
import { openDatabase } from './store/openDatabase.js';

const SETTINGS_KEY = 'settings';

/** Settings of the device, shared by all of its users. The defaults serve until the stored values are read. */
export function createSettings(platform) {
  const state = createStore(() => ({ appearance: 'system' }));

  async function loadSettings() {
    const database = await openDatabase(platform, 'settings');
    state.setState((await database.read(SETTINGS_KEY)) ?? {});
    return database;
  }

  async function update(fields) {
    const database = await loadSettings();
    await database.write([[SETTINGS_KEY, { ...state.getState(), ...fields }]]);
    state.setState(fields);
  }

  ignoreFailure(loadSettings());
  return { state, update };
}
