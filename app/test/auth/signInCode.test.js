import { expect, it } from 'vitest';
import { applyCellText } from '../../src/screens/auth/signInCode.js';

it.each([
  ['appends a typed digit', '48', ' 2', '482'],
  ['appends a digit typed before the focus moved', '48', '82', '482'],
  ['ignores a letter', '48', ' x', '48'],
  ['ignores a seventh digit', '482913', '37', '482913'],
  ['replaces typed digits with an autofilled code', '11', ' 482913', '482913'],
  ['accepts a pasted code with a space', '', '482 913', '482913'],
  ['finds the code in a pasted sentence', '', 'It lasts 10 minutes: 482913 is your code', '482913'],
  ['replaces a full code with one pasted after it', '111111', '1482913', '482913'],
])('%s', (_title, code, cellText, expected) => {
  expect(applyCellText(code, cellText)).toBe(expected);
});
