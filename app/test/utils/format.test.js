import { describe, expect, it } from 'vitest';
import {
  formatAddress,
  formatByteCount,
  formatCaptureTime,
  formatCoordinates,
  formatRelativeTime,
  getInitials,
} from '../../src/utils/format.js';

describe('formatCaptureTime', () => {
  it.each([
    [0, '8 Jan 2027, 22:42:17 UTC+0'],
    [330, '9 Jan 2027, 04:12:17 UTC+5:30'],
    [-210, '8 Jan 2027, 19:12:17 UTC−3:30'],
  ])('shows the time at a capture offset of %i minutes', (tzOffsetMin, expected) => {
    expect(formatCaptureTime({ capturedAt: '2027-01-08T22:42:17.000Z', tzOffsetMin })).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-08T00:12:00', 'today at 00:12'],
    ['2027-01-07T23:50:00', 'yesterday at 23:50'],
    ['2027-01-06T09:12:00', '6 Jan 2027 at 09:12'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatRelativeTime(time, Date.parse('2027-01-08T00:30:00'))).toBe(expected);
  });
});

describe('formatCoordinates', () => {
  it.each([
    [5.2, '53.99212, −1.54181 (±6 m)'],
    [null, '53.99212, −1.54181'],
  ])('formats a position with accuracyM %s', (accuracyM, expected) => {
    expect(formatCoordinates({ lat: 53.992123, lng: -1.541812, accuracyM })).toBe(expected);
  });
});

describe('formatByteCount', () => {
  it.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [1023 * 1024, '1 MB'],
    [3_565_000, '3.4 MB'],
    [1_290_000_000, '1.2 GB'],
  ])('formats %i as "%s"', (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
  });
});

describe('formatAddress', () => {
  it('omits empty lines', () => {
    const site = { line1: '14 Mill Lane', line2: null, town: 'Harrogate', postcode: 'HG1 2AB' };

    expect(formatAddress(site)).toBe('14 Mill Lane, Harrogate HG1 2AB');
  });
});

describe('getInitials', () => {
  it.each([
    ['Sam J. Taylor', 'ST'],
    ['łukasz', 'Ł'],
    ['sam.taylor@acme.co.uk', 'ST'],
    ['🔌 Sparks', '🔌S'],
  ])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
