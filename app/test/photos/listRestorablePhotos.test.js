import { DAY_MS } from '@workmark/domain';
import { buildPhoto, DEFAULT_TIMESTAMP } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { listRestorablePhotos } from '../../src/screens/photos/listRestorablePhotos.js';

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
