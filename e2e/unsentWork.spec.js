import { getButton, getTextbox, pressSheetButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { openPhoto } from './support/photoSteps.js';
import { createRejectedPhotos, startSync } from './support/syncSteps.js';

test('keeps the caption that a member is typing when they are removed', async ({ device, page }) => {
  const { owner, members } = await device.startSignedIn({
    role: 'engineer',
    projects: [{ photos: [{ stage: 'before' }] }],
  });
  await openPhoto(device);
  await getTextbox(page, 'Caption').fill('Cracked tile');

  await owner.request('DELETE', `/members/${members[0].id}`);
  await startSync(page);

  await expect(page.getByRole('alert').filter({ hasText: '1 change' })).toBeVisible();
});

test('uploads rejected photos once they are moved to another project', async ({ device, page }) => {
  await createRejectedPhotos(device, 1);

  await getButton(page, /not accepted/).click();
  await pressSheetButton(page, 'Move them to another project');
  await pressSheetButton(page, /Loft lights/);

  await expect(page.getByRole('heading', { name: 'Everything is uploaded' })).toBeVisible();
});
