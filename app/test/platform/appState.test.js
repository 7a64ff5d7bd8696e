import { AppState } from 'react-native';
import { appState } from '../../src/platform/appState.js';

const listener = jest.fn();

function emitStates(states) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const state of states) handleChange(state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  appState.subscribe(listener);
});

it('is not active in a background launch', () => {
  AppState.currentState = 'background';

  expect(appState.isActive()).toBe(false);
});

it('notifies once on leaving the foreground and once on returning', () => {
  emitStates(['inactive', 'background', 'inactive', 'active']);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not notify for an iOS permission prompt', () => {
  emitStates(['inactive', 'active']);

  expect(listener).not.toHaveBeenCalled();
});
