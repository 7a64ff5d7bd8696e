import { createElement } from './createElement.js';
import { files, getFileName } from './files.js';
import { showSystemDialog } from './showSystemDialog.js';

async function createFileRow(uri) {
  const kilobyteCount = Math.ceil((await files.getByteCount(uri)) / 1000);
  return createElement('div', { className: 'system-row' }, [
    createElement('a', { href: uri, target: '_blank' }, [getFileName(uri)]),
    createElement('small', {}, [`${kilobyteCount.toLocaleString('en-GB')} KB`]),
  ]);
}

// The bytes are read first because the app may delete its copy as soon as the sheet closes.
async function downloadFile(uri) {
  const href = URL.createObjectURL(new Blob([await files.readBytes(uri)]));
  createElement('a', { href, download: getFileName(uri) }).click();
  URL.revokeObjectURL(href);
}

/** Lists the files in a sheet and downloads them on confirmation. Returns whether they were downloaded. */
async function offerDownload({ title, confirmLabel, uris }) {
  const content = await Promise.all(uris.map(createFileRow));
  const action = await showSystemDialog({ variant: 'sheet', title, content, actions: [confirmLabel, 'Cancel'] });
  if (action !== confirmLabel) return false;
  for (const uri of uris) await downloadFile(uri);
  return true;
}

export const sharing = {
  async shareFile({ uri }) {
    await offerDownload({ title: 'Share', confirmLabel: 'Download', uris: [uri] });
  },

  async saveFiles(uris) {
    const isSaved = await offerDownload({ title: 'Save to Downloads', confirmLabel: 'Save', uris });
    return isSaved ? 'saved' : 'cancelled';
  },

  async shareLink({ url, message }) {
    const link = createElement('a', { href: url, target: '_blank' }, [url]);
    const action = await showSystemDialog({
      variant: 'sheet',
      title: 'Share',
      content: [createElement('p', {}, [message]), createElement('div', { className: 'system-row' }, [link])],
      actions: ['Copy', 'Cancel'],
    });
    if (action === 'Copy') await navigator.clipboard.writeText(url);
  },
};
