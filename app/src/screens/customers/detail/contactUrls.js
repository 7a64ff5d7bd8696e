// A number ends at the first letter, slash or comma, which starts an extension, a note or a second number.
const FIRST_NUMBER_PATTERN = /\+?[\s(]*(\d[\s().–-]*){5,}/;

/** Dials the first number in `phone`. The trunk prefix of "+44 (0)113…" is not dialled. */
export function getPhoneUrl(phone) {
  const number = FIRST_NUMBER_PATTERN.exec(phone)?.[0] ?? phone;
  return `tel:${number.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Encodes `email`, so that a "?" or "&" in it cannot add message headers. */
export function getEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
