import { impactAsync } from 'expo-haptics';
import { haptics } from '../../src/platform/haptics.js';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

it('triggers a medium impact', () => {
  haptics.triggerImpact();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});
