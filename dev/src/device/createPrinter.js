// Prints with a real Chromium, under the restrictions of a phone's print WebView.
import { launchChromium } from './launchChromium.js';

// Android's WebView base64-encodes the HTML and discards a data URL above 20 MiB.
const ANDROID_MAX_HTML_BYTES = 15_500_000;

/** Returns `{ printToFile, close }`. Chromium starts at the first call and runs until `close()`. */
export function createPrinter(disk, { maxHtmlBytes = ANDROID_MAX_HTML_BYTES } = {}) {
  let browser = null;
  let isPrinting = false;

  async function renderPdf(html, outputPath) {
    if (!browser?.isConnected()) browser = await launchChromium();
    const page = await browser.newPage({ javaScriptEnabled: false });
    try {
      // Only data URIs load, and backgrounds print only where the HTML sets print-color-adjust, as on iOS.
      await page.route('**/*', (route) => route.abort());
      await page.setContent(html, { timeout: 0 });
      await page.pdf({ path: outputPath, format: 'A4', printBackground: false });
    } finally {
      await page.close();
    }
  }

  return {
    async printToFile(html) {
      const byteCount = Buffer.byteLength(html);
      if (byteCount > maxHtmlBytes) throw new Error(`html is ${byteCount} bytes; the limit is ${maxHtmlBytes}`);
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
