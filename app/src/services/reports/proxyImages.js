// A proxy is a bitmap of a few pixels that the print engine lays out in a photo's position. Its width identifies it
// in the printed PDF, where the photo then replaces it, so the photo's bytes never pass through the engine.
import { encodeToBase64, PDFDict, PDFName } from 'pdf-lib';
import { renderDataUri } from '../../reports/html/html.js';

// WebKit paints a single pixel as a fill instead of an image.
const PROXY_HEIGHT_PX = 3;

const BMP_SIGNATURE = 0x4d42;
const BMP_FILE_HEADER_BYTES = 14;
const BMP_INFO_HEADER_BYTES = 40;
const BMP_BYTES_PER_PIXEL = 3;

// A multiple of four, so that a BMP row needs no padding.
function getProxyWidthPx(photo) {
  return photo.number * 4;
}

/** Returns the data URI of a black BMP. */
export function createProxyDataUri(photo) {
  const widthPx = getProxyWidthPx(photo);
  const pixelOffset = BMP_FILE_HEADER_BYTES + BMP_INFO_HEADER_BYTES;
  const bytes = new Uint8Array(pixelOffset + widthPx * PROXY_HEIGHT_PX * BMP_BYTES_PER_PIXEL);
  const header = new DataView(bytes.buffer);
  const planeCount = 1;
  header.setUint16(0, BMP_SIGNATURE, true);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, pixelOffset, true);
  header.setUint32(14, BMP_INFO_HEADER_BYTES, true);
  header.setUint32(18, widthPx, true);
  header.setUint32(22, PROXY_HEIGHT_PX, true);
  header.setUint16(26, planeCount, true);
  header.setUint16(28, BMP_BYTES_PER_PIXEL * 8, true);
  return renderDataUri('image/bmp', encodeToBase64(bytes));
}

/** Lists the image entries of a resource dictionary and of the form XObjects within it. */
function listImageEntries(resources) {
  const xObjects = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  return (xObjects?.keys() ?? []).flatMap((name) => {
    const { dict } = xObjects.lookup(name);
    const getValue = (key) => dict.lookup(PDFName.of(key));
    if (getValue('Subtype') !== PDFName.of('Image')) return listImageEntries(getValue('Resources'));
    return { xObjects, name, widthPx: getValue('Width').asNumber(), heightPx: getValue('Height').asNumber() };
  });
}

/**
 * Replaces the proxies on `pdfPage`. Returns false if the engine dropped or resampled the proxy of one of `photos`.
 *
 * @param {Map<string, import('pdf-lib').PDFImage>} imagesByPhotoId Images that are embedded in the page's document.
 */
export function replaceProxies(pdfPage, photos, imagesByPhotoId) {
  const proxies = listImageEntries(pdfPage.node.Resources()).filter(({ heightPx }) => heightPx === PROXY_HEIGHT_PX);
  for (const photo of photos) {
    const matches = proxies.filter(({ widthPx }) => widthPx === getProxyWidthPx(photo));
    if (matches.length !== 1) return false;
    const [{ xObjects, name }] = matches;
    xObjects.set(name, imagesByPhotoId.get(photo.id).ref);
  }
  return true;
}
