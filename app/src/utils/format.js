import { UTCDate } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '../i18n/i18n.js';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const COORDINATE_DECIMALS = 5;
const MINUS_SIGN = '−';

/** `8 Jan 2027`. `time` is an ISO string, epoch milliseconds or a Date. */
export function formatDate(time) {
  return format(time, 'd MMM yyyy');
}

/** `8 Jan 2027, 10:42` */
export function formatDateTime(time) {
  return format(time, 'd MMM yyyy, HH:mm');
}

/** `today at 09:12`, `yesterday at 09:12` or `8 Jan 2027 at 09:12` */
export function formatRelativeTime(time, nowMs) {
  const values = { date: formatDate(time), time: format(time, 'HH:mm') };
  const elapsedDays = differenceInCalendarDays(nowMs, time);
  if (elapsedDays === 0) return t('common.todayAt', values);
  return t(elapsedDays === 1 ? 'common.yesterdayAt' : 'common.dateAt', values);
}

/** `UTC+0`, `UTC+5:30` or `UTC−4` */
export function formatUtcOffset(offsetMin) {
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const duration = minutes === 0 ? hours : `${hours}:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMin < 0 ? MINUS_SIGN : '+'}${duration}`;
}

/** A Date, for formatting only, that reads as the time at the capture's own UTC offset in any device time zone. */
export function getCaptureDate({ capturedAt, tzOffsetMin }) {
  return addMinutes(new UTCDate(capturedAt), tzOffsetMin);
}

/** `8 Jan 2027, 10:42:17 UTC+0` */
export function formatCaptureTime(capture) {
  return `${format(getCaptureDate(capture), 'd MMM yyyy, HH:mm:ss')} ${formatUtcOffset(capture.tzOffsetMin)}`;
}

/** `53.99212, −1.54181 (±6 m)`; without the brackets when the accuracy is unknown. */
export function formatCoordinates({ lat, lng, accuracyM }) {
  const position = [lat, lng]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS).replace('-', MINUS_SIGN))
    .join(', ');
  return accuracyM ? `${position} (±${Math.ceil(accuracyM)} m)` : position;
}

/** `412 KB`, `3.4 MB` or `1.2 GB` */
export function formatByteCount(byteCount) {
  let size = Math.ceil(byteCount / 1024);
  let unitIndex = 0;
  while (size >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    size /= 1024;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function listAddressLines({ line1, line2, town, postcode }) {
  const townLine = [town, postcode].filter(Boolean).join(' ');
  return [line1, line2, townLine].filter(Boolean);
}

/** `14 Mill Lane, Harrogate HG1 2AB` */
export function formatAddress(address) {
  return listAddressLines(address).join(', ');
}

/** Joins the non-empty parts: `J. Sample · Harrogate`. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `ST` for `Sam Taylor` and for `sam.taylor@acme.co.uk`. */
export function getInitials(nameOrEmail) {
  const words = nameOrEmail
    .replace(/@\S+\.\S+$/, '')
    .split(/[\s._]+/)
    .filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}
