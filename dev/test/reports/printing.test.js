import { randomBytes } from 'node:crypto';
import { MAX_BATCH_BYTES } from '@workmark/app/src/services/reports/printPages.js';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createReport } from '../../src/reports/reportActions.js';
import { generatePdf } from './support/pdf.js';
import { recordCallArguments } from './support/recordCallArguments.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, writeJpeg } = setUpReports();

/** Noise does not compress, so its large rendition takes about 0.6 MB. */
function writeNoisePhoto() {
  return writeJpeg(sharp(randomBytes(1200 * 900 * 3), { raw: { width: 1200, height: 900, channels: 3 } }));
}

/** Creates one photo for each of `widthsPx`, in report order, so that its width identifies it in the PDF. */
async function createProjectWithWidths(widthsPx) {
  const imagePaths = await Promise.all(
    widthsPx.map((width) => writeJpeg(sharp({ create: { width, height: 300, channels: 3, background: '#999' } }))),
  );
  return createProjectWithPhotos({
    photos: imagePaths.map((imagePath, index) => ({ imagePath, capturedAtMs: index })),
  });
}

function listImageWidths(pdf) {
  return pdf.pages.map((page) => page.images.map((image) => image.widthPx));
}

/** Makes the print engine print `transform(html)` instead of `html`. */
function transformPrintedHtml(device, transform) {
  const { printer } = device.getPlatform();
  const { printToFile } = printer;
  vi.spyOn(printer, 'printToFile').mockImplementation((html) => printToFile(transform(html)));
}

describe('proxy images', () => {
  it('keep the photos out of the print call', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ stage: 'before' }, { stage: 'after' }] });
    const printCalls = recordCallArguments(device, 'printer.printToFile');

    await createReport(device, projectId);

    expect(printCalls.map(([html]) => html.includes('image/jpeg'))).toEqual([false]);
  });

  it('are each replaced by their own photo', async () => {
    const { device, projectId } = await createProjectWithWidths([401, 402, 403, 404, 405]);

    const pdf = await generatePdf(device, projectId, { layout: 'four' });

    expect(listImageWidths(pdf).slice(1, 3)).toEqual([[401, 402, 403, 404], [405]]);
  });

  it('let a photo that is printed twice be stored once', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos({
      photos: [{ imagePath: await writeNoisePhoto() }],
    });
    const renditionUri = await device.getServices().photoFiles.getLocalImageUri(photoIds[0], 'large');

    const pdf = await generatePdf(device, projectId);

    expect(listImageWidths(pdf).flat()).toEqual([1200, 1200]);
    expect(pdf.bytes.length).toBeLessThan(1.5 * (await device.getPlatform().files.getByteCount(renditionUri)));
  });
});

describe('a print engine that drops a proxy', () => {
  const dropLastProxy = (html) => html.replace(/data:image\/bmp(?!.*data:image\/bmp)/s, 'missing');

  it('still prints every photo', async () => {
    const { device, projectId } = await createProjectWithWidths([401, 402, 403]);
    transformPrintedHtml(device, dropLastProxy);

    const pdf = await generatePdf(device, projectId, { layout: 'four' });

    expect(listImageWidths(pdf)[1]).toEqual([401, 402, 403]);
  });

  it('gets a large report in calls of at most 8 MB, whose pages are merged in order', async () => {
    const { device, projectId } = await createProjectWithPhotos({
      photos: Array(12).fill({ imagePath: await writeNoisePhoto() }),
    });
    transformPrintedHtml(device, dropLastProxy);
    const printCalls = recordCallArguments(device, 'printer.printToFile');

    const pdf = await generatePdf(device, projectId, { quality: 'large' });

    const [, ...inlineCalls] = printCalls;
    expect(inlineCalls.map(([html]) => Buffer.byteLength(html) <= MAX_BATCH_BYTES)).toEqual([true, true]);
    expect(pdf.text.match(/(?<=Page )\d(?= of 5)/g)).toEqual(['1', '2', '3', '4', '5']);
  });
});

describe('the printed HTML', () => {
  it('is ASCII whatever the script of its captions and markup', async () => {
    const markup = [{ type: 'text', colour: '#DB4446', points: [[500, 500]], text: 'Łódź' }];
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ caption: '配電盤 – £5 🔧', markup }] });
    const printCalls = recordCallArguments(device, 'printer.printToFile');

    await createReport(device, projectId);

    expect(printCalls[0][0]).not.toMatch(/[\u0080-\uFFFF]/);
  });
});

describe('an extra page from the print engine', () => {
  async function createReportWithExtraPage(text) {
    const { device, projectId } = await createProjectWithPhotos({ photos: [{}] });
    transformPrintedHtml(device, (html) => `${html}<p style="break-before: page; height: 1px">${text}</p>`);
    return generatePdf(device, projectId);
  }

  it('fails the report when it has text', async () => {
    await expect(createReportWithExtraPage('.')).rejects.toMatchObject({ code: 'print_failed' });
  });

  it('is dropped when it is blank', async () => {
    const { pages } = await createReportWithExtraPage('');

    expect(pages.at(-1).text).toContain('Page 3 of 3');
  });
});
