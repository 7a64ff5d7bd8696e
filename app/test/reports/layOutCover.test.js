import { describe, expect, it } from 'vitest';
import { chooseCoverPhotos } from '../../src/reports/layOutCover.js';

describe('chooseCoverPhotos', () => {
  const buildLandscape = (stage) => ({ stage, widthPx: 4, heightPx: 3 });
  const buildPortrait = (stage) => ({ stage, widthPx: 3, heightPx: 4 });

  it.each([
    [
      'a landscape photo of the furthest stage',
      [buildLandscape('before'), buildLandscape('after'), buildPortrait('after')],
      [1],
    ],
    ['a staged photo before an unassigned one', [buildLandscape('before'), buildLandscape('unassigned')], [0]],
    [
      'the first and last of portrait photos',
      [buildPortrait('before'), buildPortrait('during'), buildPortrait('after')],
      [0, 2],
    ],
    ['a single portrait photo once', [buildPortrait('before')], [0]],
  ])('chooses %s', (_description, photos, expectedIndexes) => {
    expect(chooseCoverPhotos(photos).map((photo) => photos.indexOf(photo))).toEqual(expectedIndexes);
  });
});
