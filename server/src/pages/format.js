const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'UTC' });

export function formatUtcDate(timestamp) {
  return dateFormat.format(new Date(timestamp));
}

export function formatUtcTime(timestamp) {
  return `${formatUtcDate(timestamp)} at ${timeFormat.format(new Date(timestamp))} UTC`;
}

export function formatCount(count, noun) {
  return `${count}\u00A0${noun}${count === 1 ? '' : 's'}`;
}

export function formatMegabytes(byteCount) {
  return `${Math.max(0.1, byteCount / 2 ** 20).toFixed(1)}\u00A0MB`;
}
