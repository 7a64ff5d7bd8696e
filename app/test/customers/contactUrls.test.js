import { expect, it } from 'vitest';
import { getEmailUrl, getPhoneUrl } from '../../src/screens/customers/detail/contactUrls.js';

it.each([
  ['0113 496 0123', 'tel:01134960123'],
  ['(0113) 496-0123', 'tel:01134960123'],
  ['+44 (0)113 496 0123', 'tel:+441134960123'],
  ['(+44) 113 496 0123', 'tel:+441134960123'],
  ['0113 496 0123 ext. 24', 'tel:01134960123'],
  ['0113 496 0123 / 07700 900123', 'tel:01134960123'],
  ['After 5pm: 07700 900123', 'tel:07700900123'],
])('getPhoneUrl converts "%s" to %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['repairs@northgate.example', 'mailto:repairs@northgate.example'],
  ['r&d?cc=x@northgate.example', 'mailto:r%26d%3Fcc%3Dx@northgate.example'],
])('getEmailUrl converts "%s" to %s', (email, expectedUrl) => {
  expect(getEmailUrl(email)).toBe(expectedUrl);
});
