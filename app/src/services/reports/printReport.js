// Turns a snapshot into a PDF. The print engine lays out the pages around proxies, which the photos then replace.
import { ParseSpeeds, PDFDocument } from 'pdf-lib';
import { renderDataUri } from '../../reports/html/html.js';
import { paginateReport } from '../../reports/paginateReport.js';
import { throwIfCancelled } from './cancellation.js';
import { embedJpeg } from './embedJpeg.js';
import { printPages } from './printPages.js';
import { createProxyDataUri, replaceProxies } from './proxyImages.js';

const PDF_CREATOR = 'Workmark';

/**
 * @param images The result of `resolveReportImages`.
 * @returns {Promise<{ bytes: Uint8Array, pageCount: number }>}
 */
export async function printReport(platform, { snapshot, images: { logoUri, urisByPhotoId }, signal, onProgress }) {
  const { files } = platform;
  const pages = paginateReport(snapshot);
  // The print engines cannot load file:// images.
  const readDataUri = async (mimeType, uri) => renderDataUri(mimeType, await files.readBase64(uri));
  const logo = logoUri && (await readDataUri('image/png', logoUri));

  let pdf = await createPdf(snapshot);
  const pdfImagesByPhotoId = new Map();
  for (const [photoId, uri] of urisByPhotoId) {
    throwIfCancelled(signal);
    pdfImagesByPhotoId.set(photoId, await embedJpeg(pdf, await files.readBytes(uri)));
  }

  function appendPages(targetPdf, getDataUri) {
    async function getPageImages(page) {
      const photos = new Map();
      for (const photo of listPrintedPhotos(page)) {
        const { width, height } = pdfImagesByPhotoId.get(photo.id);
        photos.set(photo.id, { dataUri: await getDataUri(photo), widthPx: width, heightPx: height });
      }
      return { logo, photos };
    }
    return printPages(platform, { pdf: targetPdf, snapshot, pages, getPageImages, signal, onProgress });
  }

  await appendPages(pdf, createProxyDataUri);
  const isEveryProxyReplaced = pages.every((page, pageIndex) =>
    replaceProxies(pdf.getPage(pageIndex), listPrintedPhotos(page), pdfImagesByPhotoId),
  );
  // No engine promises to keep a proxy's size. One that does not gets the photos themselves, which is slower.
  if (!isEveryProxyReplaced) {
    pdf = await createPdf(snapshot);
    await appendPages(pdf, (photo) => readDataUri('image/jpeg', urisByPhotoId.get(photo.id)));
  }

  return {
    bytes: await pdf.save({ objectsPerTick: ParseSpeeds.Fast, useObjectStreams: false }),
    pageCount: pages.length,
  };
}

function listPrintedPhotos(page) {
  return page.photos.filter((photo) => photo.hasImage);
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
