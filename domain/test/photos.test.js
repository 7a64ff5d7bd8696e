import { describe, expect, it } from 'vitest';
import { isClockInaccurate, isLocationApproximate, listPhotoPairs, sortPhotos } from '../src/index.js';
import { buildCapture, buildPhoto } from './factories.js';

describe('isLocationApproximate', () => {
  it.each([
    [{ accuracyM: 100, locationAgeMs: 120_000 }, false],
    [{ accuracyM: 101 }, true],
    [{ locationAgeMs: 120_001 }, true],
    [{ accuracyM: null }, true],
  ])('for %j returns %s', (overrides, expected) => {
    expect(isLocationApproximate(buildCapture(overrides))).toBe(expected);
  });
});

describe('isClockInaccurate', () => {
  it.each([
    [300_000, false],
    [-300_001, true],
    [null, false],
  ])('for an offset of %s ms returns %s', (clockOffsetMs, expected) => {
    expect(isClockInaccurate({ clockOffsetMs })).toBe(expected);
  });
});

describe('sortPhotos', () => {
  it('orders by stage, then by capturedAt', () => {
    const after = buildPhoto({ annotation: { stage: 'after' }, capture: { capturedAt: '2027-01-08T08:00:00.000Z' } });
    const second = buildPhoto({ annotation: { stage: 'defect' }, capture: { capturedAt: '2027-01-08T11:00:00.000Z' } });
    const first = buildPhoto({ annotation: { stage: 'defect' }, capture: { capturedAt: '2027-01-08T10:00:00.000Z' } });

    expect(sortPhotos([after, second, first])).toEqual([first, second, after]);
  });
});

describe('listPhotoPairs', () => {
  const before = buildPhoto();
  const after = buildPhoto({ annotation: { beforePhotoId: before.id } });

  it('pairs a photo with the photo that its beforePhotoId names', () => {
    expect(listPhotoPairs([before, after])).toEqual([{ before, after }]);
  });

  it('omits a pair whose before photo is absent', () => {
    expect(listPhotoPairs([after])).toEqual([]);
  });
});
