import { buildPhoto } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { getPageWindow, sortByInitialOrder } from '../../src/screens/photos/detail/photoPaging.js';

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
