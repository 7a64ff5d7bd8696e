import { buildMove } from '@workmark/app/src/services/photos/bulkEdits.js';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { generatePdf, listFooterBaselines, rasterisePage } from './support/pdf.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, getServer, writeJpeg } = setUpReports();

const CAPTURED_AT_MS = Date.parse('2021-01-08T10:21:17Z');

describe('the evidence record', () => {
  it('lists the number, time, user, device, receipt time and hash of a photo', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos({
      photos: [{ capturedAtMs: CAPTURED_AT_MS }],
    });
    await device.syncAll();

    const pdf = await generatePdf(device, projectId);

    const { capture, remoteFile } = device.getPhoto(photoIds[0]);
    const { text } = pdf.pages.at(-1);
    expect(text).toContain('1 8 Jan 2021 10:21:17 UTC+0 Sam Taylor Pixel 8');
    expect(text).toContain(
      `${remoteFile.receivedAt.slice(11, 19)} UTC+0 ${capture.sha256.slice(0, 32)} ${capture.sha256.slice(32)}`,
    );
  });

  it('says that a photo taken offline is not yet uploaded', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [] });
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(projectId);

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages.at(-1).text).toContain('Not yet uploaded');
  });

  it('continues on further pages without losing a row', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: Array(36).fill({}) });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.text.match(/[0-9a-f]{32} [0-9a-f]{32}/g)).toHaveLength(36);
    expect(listFooterBaselines(pdf)).toHaveLength(1);
  });

  it('gives the address of the verification page as text and as a QR code', async () => {
    const { device, projectId } = await createProjectWithPhotos();

    const pdf = await generatePdf(device, projectId);

    const { data, width, height } = await rasterisePage(pdf.bytes, { pageNumber: 3, scale: 2 });
    expect(pdf.pages[2].text).toContain(`${getServer().url}/verify`);
    expect(jsQR(data, width, height).data).toBe(`${getServer().url}/verify`);
  });
});

describe('moved photos in the evidence record', () => {
  async function generatePdfAfterMove(photoCount) {
    const { device, projectId } = await createProjectWithPhotos({
      project: { reference: 'P-0900' },
      photos: Array(photoCount).fill({}),
    });
    const targetProjectId = await device.createProject({ reference: 'P-0901' });
    const { mutations } = buildMove(await device.listPhotos(projectId), targetProjectId);
    await device.getServices().store.commit(mutations);
    return generatePdf(device, targetProjectId);
  }

  it('each have a note', async () => {
    const pdf = await generatePdfAfterMove(2);

    expect(pdf.text.match(/Moved from another project/g)).toHaveLength(2);
  });

  it('do not name their former project', async () => {
    const pdf = await generatePdfAfterMove(1);

    expect(pdf.text).not.toContain('P-0900');
  });

  it('do not overflow a page', async () => {
    const pdf = await generatePdfAfterMove(24);

    expect(listFooterBaselines(pdf)).toHaveLength(1);
  });
});

describe('times and locations', () => {
  it('shows each time at its own UTC offset, in true order, when the clocks go back between two photos', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [] });
    device.controls.setUtcOffset(60);
    await device.capturePhoto(projectId, { capturedAtMs: Date.parse('2026-10-25T00:50:00Z') });
    device.controls.setUtcOffset(0);
    await device.capturePhoto(projectId, { capturedAtMs: Date.parse('2026-10-25T01:10:00Z') });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages[1].text.match(/[\d:]{8} UTC\+\d/g)).toEqual(['01:50:00 UTC+1', '01:10:00 UTC+0']);
  });

  it('labels an inaccurate fix and an old fix as approximate, but not a precise one', async () => {
    const buildPhotoOptions = (stage, accuracyM, ageMs) => ({
      stage,
      capturedAtMs: CAPTURED_AT_MS,
      location: {
        status: 'ok',
        fix: { lat: 54, lng: 1, accuracyM, isMocked: false, timestampMs: CAPTURED_AT_MS - ageMs },
      },
    });
    const { device, projectId } = await createProjectWithPhotos({
      photos: [
        buildPhotoOptions('before', 140, 0),
        buildPhotoOptions('during', 8, 121_000),
        buildPhotoOptions('after', 6, 0),
      ],
    });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.text.match(/\(±\d+ m\)( · approximate)?/g)).toEqual([
      '(±140 m) · approximate',
      '(±8 m) · approximate',
      '(±6 m)',
    ]);
  });

  it('prints no coordinates when the location is hidden', async () => {
    const { device, projectId } = await createProjectWithPhotos();

    const pdf = await generatePdf(device, projectId, { showLocation: false });

    expect(pdf.text).not.toMatch(/53\.99|1\.54|±/);
  });

  it('prints no capture date and no time of day when timestamps are hidden', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ capturedAtMs: CAPTURED_AT_MS }] });
    await device.syncAll();

    const pdf = await generatePdf(device, projectId, { showTimestamps: false });

    expect(pdf.text).not.toMatch(/Jan 2021|\d\d:\d\d/);
  });

  it('embeds no metadata of an original', async () => {
    const exif = { IFD2: { DateTimeOriginal: '2021:01:08 10:21:17' }, IFD3: { GPSLatitude: '53/1 59/1 31/1' } };
    const imagePath = await writeJpeg(
      sharp({ create: { width: 64, height: 48, channels: 3, background: 'grey' } }).withExif(exif),
    );
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ imagePath }] });

    const pdf = await generatePdf(device, projectId, { showLocation: false, showTimestamps: false });

    expect(Buffer.from(pdf.bytes).toString('latin1')).not.toMatch(/Exif\0|2021:01:08/);
  });

  it('shows "Imported" with the time of import, in the cell and in the evidence record', async () => {
    const { device, projectId } = await createProjectWithPhotos({
      photos: [{ source: 'import', capturedAtMs: CAPTURED_AT_MS }],
    });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.text.match(/\w+ 8 Jan 2021,? 10:21:17/g)).toEqual([
      'Imported 8 Jan 2021, 10:21:17',
      'Imported 8 Jan 2021 10:21:17',
    ]);
  });
});
