import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readImages(page, viewport) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = viewport.transform;

  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedMatrices.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator === OPS.paintFormXObjectBegin && args[0]) matrix = Util.transform(matrix, args[0]);
    if (operator === OPS.paintImageXObject) {
      // An image fills the unit square of the current matrix.
      const [scaleX, , , scaleY, originX, originY] = matrix;
      images.push({
        widthPx: args[1],
        heightPx: args[2],
        x: Math.min(originX, originX + scaleX),
        y: Math.min(originY, originY + scaleY),
        width: Math.abs(scaleX),
        height: Math.abs(scaleY),
      });
    }
  }
  return images;
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const rawText = items.map((item) => (item.hasEOL ? `${item.str} ` : item.str)).join('');
  const textItems = items
    .filter((item) => item.str.trim())
    .map((item) => {
      const [x, y] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
      return { text: item.str, x, y, width: item.width, height: item.height };
    });

  return {
    width: viewport.width,
    height: viewport.height,
    text: rawText.replace(/\s+/g, ' ').trim(),
    textItems,
    images: await readImages(page, viewport),
  };
}

/**
 * Parses a PDF into `{ title, text, pages: [{ width, height, text, textItems, images }] }`. White space in `text` is
 * collapsed. Positions are points from the page's top left corner; a text item's `y` is its baseline.
 */
export async function readPdf(bytes) {
  // pdf.js detaches the buffer that it receives, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    const { info } = await pdf.getMetadata();
    return { title: info.Title ?? null, text: pages.map((page) => page.text).join(' '), pages };
  } finally {
    await pdf.destroy();
  }
}
