// Prints with a real Chromium, under the restrictions of a phone's print WebView.
import { rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { launchChromium } from './launchChromium.js';

// Android's WebView base64-encodes the HTML and discards a data URL above 20 MiB.
const ANDROID_MAX_HTML_BYTES = 15_500_000;

const DOCTYPE_PATTERN = /^(<!doctype html>)?/i;
// A phone's print WebView loads only data URIs.
const WEB_VIEW_META_TAGS = `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="default-src data: 'unsafe-inline'">`;

/** Returns `{ printToFile, close }`. Chromium starts at the first call and runs until `close()`. */
export function createPrinter(disk) {
  let browser = null;
  let page = null;
  let isPrinting = false;

  async function renderPdf(html, outputPath) {
    if (!browser?.isConnected()) browser = await launchChromium();
    if (!page || page.isClosed()) page = await browser.newPage({ javaScriptEnabled: false });
    const htmlPath = `${outputPath}.html`;
    try {
      // Megabytes of HTML load more than twice as fast from a file as through `page.setContent`.
      await writeFile(htmlPath, html.replace(DOCTYPE_PATTERN, `$&${WEB_VIEW_META_TAGS}`));
      await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
      // As on iOS, backgrounds print only where the HTML sets print-color-adjust.
      await page.pdf({ path: outputPath, format: 'A4', printBackground: false });
    } catch (error) {
      // A crashed page cannot print again.
      await page.close();
      throw error;
    } finally {
      await rm(htmlPath, { force: true });
    }
  }

  return {
    async printToFile(html) {
      const byteCount = Buffer.byteLength(html);
      if (byteCount > ANDROID_MAX_HTML_BYTES) {
        throw new Error(`html is ${byteCount} bytes; the limit is ${ANDROID_MAX_HTML_BYTES}`);
      }
      if (isPrinting) throw new Error('printToFile was called while another call was in progress');

      isPrinting = true;
      try {
        const uri = disk.createCacheUri('.pdf');
        await renderPdf(html, await disk.prepareWrite(uri));
        return { uri };
      } finally {
        isPrinting = false;
      }
    },

    async close() {
      await browser?.close();
    },
  };
}
