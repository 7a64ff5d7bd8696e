// Prints a report's pages in batches that a phone's print engine accepts, and checks the page count of each.
import { ParseSpeeds, PDFDocument, PDFName } from 'pdf-lib';
import { renderPageHtml, renderReportHtml } from '../../reports/renderReportHtml.js';
import { AppError } from '../errors.js';
import { throwIfCancelled } from './cancellation.js';

/** Android's WebView discards HTML above about 15.5 MB. */
export const MAX_BATCH_BYTES = 8_000_000;

/**
 * Appends the printed `pages` to `pdf`.
 *
 * @param getPageImages Resolves to the `images` argument of `renderPageHtml` for a page.
 */
export async function printPages(platform, { pdf, snapshot, pages, getPageImages, signal, onProgress }) {
  const emitProgress = () =>
    onProgress?.({ step: 'printing', completedCount: pdf.getPageCount(), totalCount: pages.length });

  emitProgress();
  for await (const pageHtmls of renderBatches({ snapshot, pages, getPageImages, signal })) {
    const batchPdf = await printHtml(platform, renderReportHtml(snapshot, pageHtmls));
    throwIfCancelled(signal);
    const pageIndices = getCheckedPageIndices(batchPdf, pageHtmls.length);
    for (const page of await pdf.copyPages(batchPdf, pageIndices)) pdf.addPage(page);
    emitProgress();
  }
}

/** Yields arrays of page HTML, each of which makes a document of at most MAX_BATCH_BYTES. */
async function* renderBatches({ snapshot, pages, getPageImages, signal }) {
  // The HTML is ASCII, so its length is its byte count.
  const emptyBatchBytes = renderReportHtml(snapshot, []).length;
  let batch = { pageHtmls: [], byteCount: emptyBatchBytes };
  for (const [pageIndex, page] of pages.entries()) {
    throwIfCancelled(signal);
    const pageHtml = renderPageHtml({ snapshot, pages, pageIndex, images: await getPageImages(page) });
    if (batch.byteCount + pageHtml.length > MAX_BATCH_BYTES) {
      yield batch.pageHtmls;
      batch = { pageHtmls: [], byteCount: emptyBatchBytes };
    }
    batch.pageHtmls.push(pageHtml);
    batch.byteCount += pageHtml.length;
  }
  yield batch.pageHtmls;
}

async function printHtml({ printer, files }, html) {
  const { uri } = await printer.printToFile(html);
  try {
    return await PDFDocument.load(await files.readBytes(uri), { parseSpeed: ParseSpeeds.Fast });
  } finally {
    await files.remove(uri);
  }
}

function getCheckedPageIndices(batchPdf, expectedCount) {
  const pageIndices = batchPdf
    .getPageIndices()
    .filter((index) => index < expectedCount || !isPageBlank(batchPdf.getPage(index)));
  if (pageIndices.length !== expectedCount) {
    throw new AppError('print_failed', `page count mismatch: expected ${expectedCount}, printed ${pageIndices.length}`);
  }
  return pageIndices;
}

// iOS can append a page that has neither text nor images.
function isPageBlank(page) {
  const resources = page.node.Resources();
  return !resources?.has(PDFName.Font) && !resources?.has(PDFName.XObject);
}
