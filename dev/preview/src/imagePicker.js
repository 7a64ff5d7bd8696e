import { createElement } from './createElement.js';
import { files } from './files.js';

async function chooseFiles(allowsMultiple) {
  const input = createElement('input', { type: 'file', accept: 'image/*', multiple: allowsMultiple, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...input.files];
}

async function copyToCache(file) {
  const uri = files.getCacheUri(`picker/${crypto.randomUUID()}/${file.name}`);
  await files.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, fileName: file.name };
}

export const imagePicker = {
  async pickImages({ allowsMultiple }) {
    const chosenFiles = await chooseFiles(allowsMultiple);
    return Promise.all(chosenFiles.map(copyToCache));
  },
  getPendingImages: async () => [],
};
