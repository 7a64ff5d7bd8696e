// The project that the photo, markup and pair scenarios show.
import { randomUUID } from 'node:crypto';
import { getScenePath } from '../../dev/src/scenes/renderScenes.js';
import { expect } from '../support/fixtures.js';
import { openPhoto } from '../support/photoSteps.js';

function buildShape(type, colour, ...points) {
  return { type, colour, points };
}

export const MARKUP = [
  buildShape('ellipse', '#FF3B30', [180, 270], [700, 500]),
  buildShape('arrow', '#FFD60A', [820, 130], [660, 290]),
  { ...buildShape('text', '#FFD60A', [560, 80]), text: 'No RCD protection' },
];

/** `firstPhoto` and `everyPhoto` override photo fields. */
export async function startWithPhotos(device, { firstPhoto, everyPhoto, isPaired = false, role } = {}) {
  const firstId = randomUUID();
  const photos = [
    {
      id: firstId,
      scene: 'consumer-unit-before',
      stage: 'before',
      caption: 'Original rewirable fuse board, with no RCD protection.',
      ...firstPhoto,
    },
    { scene: 'kitchen-socket-before', stage: 'defect', caption: 'Scorched socket behind the kettle' },
    {
      scene: 'consumer-unit-after',
      stage: 'after',
      caption: 'New consumer unit, tested and labelled.',
      beforePhotoId: isPaired ? firstId : null,
    },
    { scene: 'kitchen-socket-after', stage: 'completed' },
  ];
  const records = [];
  for (const { scene, ...photo } of photos)
    records.push({ ...photo, ...everyPhoto, imagePath: await getScenePath(scene) });
  return device.startSignedIn({ role, projects: [{ reference: 'P-0042', photos: records }] });
}

function waitForImages(page) {
  return expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function startInPhoto(device, options) {
  const company = await startWithPhotos(device, options);
  await openPhoto(device);
  await device.page.getByRole('img', { name: 'Original rewirable fuse board' }).waitFor();
  await waitForImages(device.page);
  return company;
}
