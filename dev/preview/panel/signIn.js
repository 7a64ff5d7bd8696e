// The mailbox and the test logins.
import { createElement } from '../src/createElement.js';
import { requestJson } from './requestJson.js';

const POLL_INTERVAL_MS = 1000;
const TOAST_DURATION_MS = 2000;

function showToast(text) {
  const toast = document.getElementById('toast');
  toast.textContent = text;
  toast.animate({ opacity: [1, 1, 0], offset: [0, 0.85, 1] }, TOAST_DURATION_MS);
}

function createCopyButton({ className, text, children }) {
  async function copyText() {
    await navigator.clipboard.writeText(text);
    showToast(`Copied ${text}`);
  }
  return createElement('button', { className, title: `Copy ${text}`, onclick: copyText }, children);
}

function openMessage({ subject, html, text }) {
  const dialog = document.getElementById('message');
  dialog.querySelector('h2').textContent = subject;
  dialog.querySelector('iframe').srcdoc = html ?? createElement('pre', {}, [text]).outerHTML;
  dialog.showModal();
}

function createMessageRow(message) {
  const { to, subject, signInCode, receivedAt } = message;
  const summary = createElement('button', { className: 'summary', onclick: () => openMessage(message) }, [
    createElement('strong', {}, [to]),
    createElement('small', {}, [`${new Date(receivedAt).toLocaleTimeString('en-GB')} · ${subject}`]),
  ]);
  const row = createElement('li', {}, [summary]);
  if (signInCode) row.append(createCopyButton({ className: 'code', text: signInCode, children: [signInCode] }));
  return row;
}

export async function startMailboxList() {
  let newestMessageId;

  async function refreshMessages() {
    const messages = await requestJson('GET', '/mail');
    if (messages[0]?.id === newestMessageId) return;
    newestMessageId = messages[0]?.id;
    document.getElementById('messages').replaceChildren(...messages.map(createMessageRow));
  }

  setInterval(() => refreshMessages().catch(() => showToast('npm run dev is not running')), POLL_INTERVAL_MS);
  await refreshMessages();
}

export async function showTestLogins() {
  for (const { role, email } of await requestJson('GET', '/test-logins')) {
    const children = [createElement('strong', {}, [role]), createElement('small', {}, [email])];
    document.getElementById('test-logins').append(createCopyButton({ className: 'summary', text: email, children }));
  }
}
