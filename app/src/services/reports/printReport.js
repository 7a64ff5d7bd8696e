// Prints a snapshot in batches of whole pages and merges the batches into one PDF.
import { ParseSpeeds, PDFDocument, PDFName } from 'pdf-lib';
import { renderDataUri } from '../../reports/html/html.js';
import { paginateReport } from '../../reports/paginateReport.js';
import { renderPageHtml, renderReportHtml } from '../../reports/renderReportHtml.js';
import { AppError } from '../errors.js';
import { throwIfCancelled } from './cancellation.js';

/** Android's WebView discards HTML above about 15.5 MB. */
export const MAX_BATCH_BYTES = 8_000_000;

const PDF_CREATOR = 'Workmark';

/**
 * @param images The result of `resolveReportImages`.
 * @returns {Promise<{ bytes: Uint8Array, pageCount: number }>}
 */
export async function printReport(platform, { snapshot, images, signal, onProgress }) {
  const pages = paginateReport(snapshot);
  const pdf = await createPdf(snapshot);
  const emitProgress = () =>
    onProgress?.({ step: 'printing', completedCount: pdf.getPageCount(), totalCount: pages.length });

  async function appendBatch(pageHtmls) {
    const batchPdf = await printHtml(platform, renderReportHtml(snapshot, pageHtmls));
    throwIfCancelled(signal);
    const pageIndices = batchPdf
      .getPageIndices()
      .filter((index) => index < pageHtmls.length || !isPageBlank(batchPdf.getPage(index)));
    if (pageIndices.length !== pageHtmls.length) {
      const message = `page count mismatch: expected ${pageHtmls.length}, printed ${pageIndices.length}`;
      throw new AppError('print_failed', message);
    }
    for (const page of await pdf.copyPages(batchPdf, pageIndices)) pdf.addPage(page);
    emitProgress();
  }

  // The next batch is rendered while the print engine works on the current one.
  const batches = renderBatches(platform.files, { snapshot, pages, images, signal });
  emitProgress();
  let batch = await batches.next();
  while (!batch.done) [, batch] = await Promise.all([appendBatch(batch.value), batches.next()]);

  return {
    bytes: await pdf.save({ objectsPerTick: ParseSpeeds.Fast, useObjectStreams: false }),
    pageCount: pages.length,
  };
}

/** Yields arrays of page HTML, each of which makes a document of at most MAX_BATCH_BYTES. */
async function* renderBatches(files, { snapshot, pages, images, signal }) {
  // The HTML is ASCII, so its length is its byte count.
  const emptyBatchBytes = renderReportHtml(snapshot, []).length;
  let batch = { pageHtmls: [], byteCount: emptyBatchBytes };
  for (const [pageIndex, page] of pages.entries()) {
    throwIfCancelled(signal);
    const pageHtml = renderPageHtml({ snapshot, pages, pageIndex, images: await readPageImages(files, page, images) });
    if (batch.byteCount + pageHtml.length > MAX_BATCH_BYTES) {
      yield batch.pageHtmls;
      batch = { pageHtmls: [], byteCount: emptyBatchBytes };
    }
    batch.pageHtmls.push(pageHtml);
    batch.byteCount += pageHtml.length;
  }
  yield batch.pageHtmls;
}

async function createPdf({ title, branding, generatedAt }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setAuthor(branding.name);
  pdf.setCreator(PDF_CREATOR);
  pdf.setCreationDate(new Date(generatedAt));
  pdf.setLanguage('en-GB');
  return pdf;
}

async function printHtml({ printer, files }, html) {
  const { uri } = await printer.printToFile(html);
  try {
    return await PDFDocument.load(await files.readBytes(uri), { parseSpeed: ParseSpeeds.Fast });
  } finally {
    await files.remove(uri);
  }
}

// iOS can append a page that has neither text nor images.
function isPageBlank(page) {
  const resources = page.node.Resources();
  return !resources?.has(PDFName.Font) && !resources?.has(PDFName.XObject);
}

// The print engines cannot load file:// images, so each image is inlined as a data URI.
async function readPageImages(files, page, { logoUri, urisByPhotoId }) {
  const photos = new Map();
  for (const { id, hasImage } of page.photos) {
    if (hasImage) photos.set(id, renderDataUri('image/jpeg', await files.readBase64(urisByPhotoId.get(id))));
  }
  const hasLogo = page.type === 'cover' && logoUri !== null;
  return { photos, logo: hasLogo ? renderDataUri('image/png', await files.readBase64(logoUri)) : null };
}
