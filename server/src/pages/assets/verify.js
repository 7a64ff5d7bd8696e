/* global document, window */
// Runs in the visitor's browser: hashes the chosen file and submits only the hash.
const fileInput = document.querySelector('#file');
const errorText = document.querySelector('[role="alert"]');

async function hashFile(file) {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function submitHash(file) {
  if (file.size > Number(fileInput.dataset.maxBytes)) {
    errorText.textContent = `${file.name} is too large to be a Workmark report or photo.`;
    return;
  }
  try {
    fileInput.form.elements.sha256.value = await hashFile(file);
    fileInput.form.submit();
  } catch {
    errorText.textContent = window.isSecureContext
      ? `We couldn’t read ${file.name}. Choose it again.`
      : 'Open this page with https:// to check a file.';
  }
}

fileInput.addEventListener('change', () => {
  const [file] = fileInput.files;
  // Otherwise choosing the same file again fires no event.
  fileInput.value = '';
  errorText.textContent = '';
  if (file) submitHash(file);
});
