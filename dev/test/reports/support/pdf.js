import { createCanvas } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createReport } from '../../../src/reports/reportActions.js';
import { readPdf } from '../../../src/testing/readPdf.js';

/** Makes a report, and resolves to the result of `readPdf` with `reportId` and `bytes`. */
export async function generatePdf(device, projectId, options) {
  const report = await createReport(device, projectId, options);
  return { ...report, ...(await readPdf(report.bytes)) };
}

/** Resolves to `{ data, width, height }`: RGBA pixels, `scale` of them to a point. */
export async function rasterisePage(bytes, { pageNumber, scale }) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  } finally {
    await pdf.destroy();
  }
}

/** The `{ x, y }` of each pixel whose `[red, green, blue]` satisfies `isMatch`. */
export function findPixels({ data, width }, isMatch) {
  const pixels = [];
  for (let index = 0; index < data.length / 4; index += 1) {
    if (isMatch(data.subarray(index * 4, index * 4 + 3))) {
      pixels.push({ x: index % width, y: Math.floor(index / width) });
    }
  }
  return pixels;
}

/** The distinct baselines of "Page n of m". Content that overflows a page pushes its footer down, or off the page. */
export function listFooterBaselines(pdf) {
  const baselines = pdf.pages.map((page) => page.textItems.findLast(({ text }) => text.startsWith('Page')).y);
  return [...new Set(baselines.map(Math.round))];
}
