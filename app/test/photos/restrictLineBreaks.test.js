import { expect, it } from 'vitest';
import { restrictLineBreaks } from '../../src/screens/photos/restrictLineBreaks.js';

it('leaves a breaking space only after a comma', () => {
  expect(restrictLineBreaks('8 Jan 2027, 10:42')).toBe('8\u00A0Jan\u00A02027, 10:42');
});
