import { DAY_MS } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { buildPhoto, DEFAULT_TIMESTAMP } from '../../../domain/test/factories.js';
import { getPageWindow, sortByInitialOrder } from '../../src/screens/photos/detail/photoPaging.js';
import { listRestorablePhotos } from '../../src/screens/photos/listRestorablePhotos.js';

describe('sortByInitialOrder', () => {
  it('keeps the initial order and puts new photos last', () => {
    const [first, second, added] = [buildPhoto(), buildPhoto(), buildPhoto()];

    expect(sortByInitialOrder([added, second, first], [first, second])).toEqual([first, second, added]);
  });
});

describe('getPageWindow', () => {
  const photos = Array.from({ length: 1000 }, (_, index) => index);

  it.each([1, 29, 30, 998])('holds photo %i between its neighbours', (index) => {
    const { pages, pageIndex } = getPageWindow(photos, index);

    expect(pages.slice(pageIndex - 1, pageIndex + 2)).toEqual([index - 1, index, index + 1]);
  });

  it('holds 32 of 1,000 photos', () => {
    expect(getPageWindow(photos, 500).pages).toHaveLength(32);
  });
});

describe('listRestorablePhotos', () => {
  it.each([
    [-0.001, 30],
    [0.5, 30],
    [29.5, 1],
    [31, 0],
  ])('counts %d days after deletion as %i remaining days', (elapsedDayCount, expectedDayCount) => {
    const photo = buildPhoto({ annotation: { deletedAt: DEFAULT_TIMESTAMP } });

    const [entry] = listRestorablePhotos([photo], Date.parse(DEFAULT_TIMESTAMP) + elapsedDayCount * DAY_MS);

    expect(entry.remainingDayCount).toBe(expectedDayCount);
  });
});
