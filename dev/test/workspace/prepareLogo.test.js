import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { HEIC_FIXTURE_PATH } from '../../src/paths.js';
import { setUpDevices } from '../support/setUpDevices.js';

const { createOwner } = setUpDevices();

it('converts a HEIC logo to a PNG', async () => {
  const device = await createOwner();
  const { files } = device.getPlatform();
  const pickedUri = files.getCacheUri('logo.heic');
  await files.writeBytes(pickedUri, await readFile(HEIC_FIXTURE_PATH));

  const logo = await device.getServices().logos.prepareLogo(pickedUri);

  const metadata = await sharp(await files.readBytes(logo.uri)).metadata();
  expect(metadata).toMatchObject({ format: 'png', width: 240, height: 320 });
});
