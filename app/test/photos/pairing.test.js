import { buildPhoto } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { listPairCandidates, listPairsOfPhoto, orderPair } from '../../src/services/photos/pairing.js';

function buildStagedPhoto(stage, capturedAt) {
  return buildPhoto({ annotation: { stage }, capture: { capturedAt } });
}

describe('orderPair', () => {
  it.each([
    ['defect', 'completed'],
    ['before', 'unassigned'],
    ['unassigned', 'after'],
  ])('puts stage %s before stage %s even when it was captured later', (beforeStage, afterStage) => {
    const before = buildStagedPhoto(beforeStage, '2027-01-08T11:00:00.000Z');
    const after = buildStagedPhoto(afterStage, '2027-01-08T09:00:00.000Z');

    expect(orderPair(after, before)).toEqual({ before, after });
  });

  it('orders two photos of one stage by capture time', () => {
    const before = buildStagedPhoto('during', '2027-01-08T09:00:00.000Z');
    const after = buildStagedPhoto('during', '2027-01-08T11:00:00.000Z');

    expect(orderPair(after, before)).toEqual({ before, after });
  });
});

describe('pair lookup', () => {
  const before = buildPhoto();
  const after = buildPhoto({ annotation: { beforePhotoId: before.id } });

  it.each([
    ['before', before.id],
    ['after', after.id],
  ])('finds a pair from its %s photo', (_, photoId) => {
    expect(listPairsOfPhoto([before, after], photoId)).toEqual([{ before, after }]);
  });

  it('offers neither the photo itself nor paired photos as candidates', () => {
    const [photo, unpairedPhoto] = [buildPhoto(), buildPhoto()];

    expect(listPairCandidates([before, after, photo, unpairedPhoto], photo.id)).toEqual([unpairedPhoto]);
  });

  it('offers a photo whose before photo has left the project', () => {
    const photo = buildPhoto();

    expect(listPairCandidates([after, photo], photo.id)).toEqual([after]);
  });
});
