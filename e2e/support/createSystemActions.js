// What a user does in the operating system's dialogs and views.
import { readFile } from 'node:fs/promises';
import { readPdf } from '../../dev/src/testing/readPdf.js';

export function createSystemActions(page) {
  async function downloadFromSheet(sheetName, buttonName) {
    const button = page.getByRole('dialog', { name: sheetName, exact: true }).getByRole('button', { name: buttonName });
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  const readSharedFile = () => downloadFromSheet('Share', 'Download');

  return {
    /** Downloads the file in the open share sheet, and returns `{ fileName, bytes }`. */
    readSharedFile,

    /** Confirms the open "Save to device" sheet, and returns its first file as `{ fileName, bytes }`. */
    readSavedFile: () => downloadFromSheet('Save to Downloads', 'Save'),

    async readSharedPdf() {
      const file = await readSharedFile();
      return { ...file, ...(await readPdf(file.bytes)) };
    },

    /** Clicks `control`, which opens the image picker, and picks the files. */
    async pickImages(control, imagePaths) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await fileChooser.setFiles(imagePaths);
    },

    /** @param {'next'|'previous'} direction */
    async swipePage(direction) {
      const box = await page.getByTestId('pager').filter({ visible: true }).boundingBox();
      const [startFraction, endFraction] = direction === 'next' ? [0.75, 0.25] : [0.25, 0.75];
      const y = box.y + box.height / 2;
      await page.mouse.move(box.x + box.width * startFraction, y);
      await page.mouse.down();
      await page.mouse.move(box.x + box.width * endFraction, y, { steps: 5 });
      await page.mouse.up();
    },
  };
}
