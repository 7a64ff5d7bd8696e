import { LIMITS } from '@workmark/domain';
import { formatUtcTime } from './format.js';
import { html } from './html.js';
import { renderIcon, renderPage, renderWordmark } from './layout.js';

/** Without `sha256` the page is the empty form. `result` is that of `verifyHash`. */
export function renderVerifyPage(basePath, { sha256, result }) {
  const outcome = result ? renderMatch(result, sha256) : renderNoMatch();
  return renderPage(
    { basePath, title: 'Check a report or photo · Workmark' },
    html`${renderWordmark(basePath)} ${sha256 ? outcome : renderIntroduction()}
      ${renderForm(basePath, sha256 ? 'Check another file' : 'Choose a PDF or photo')}
      <script type="module" src="${basePath}/assets/verify.js"></script>`,
  );
}

function renderIntroduction() {
  return html`<header>
    <h1 class="large">Check a report or photo</h1>
    <p>Find out whether a Workmark report, or an original photo, is unchanged, who recorded it and when.</p>
  </header>`;
}

// The file input has no name, so the form submits only the hash.
function renderForm(basePath, buttonLabel) {
  return html`<form action="${basePath}/verify" class="drop-zone centred">
    ${renderIcon('file', 'warning')}
    <input type="hidden" name="sha256" />
    <input type="file" id="file" data-max-bytes="${LIMITS.pdfBytes}" />
    <label for="file" class="button primary">${buttonLabel}</label>
    <p role="alert" class="error"></p>
    <noscript><p class="error">Turn on JavaScript to check a file.</p></noscript>
    <p class="note">The file stays on your device. Only its fingerprint (SHA-256) is sent.</p>
  </form>`;
}

function renderMatch(result, sha256) {
  const { type, companyName, ownerEmail, receivedAt, isImported, photoCount, matchingPhotoCount } = result;
  const photoNote =
    matchingPhotoCount < photoCount
      ? 'Held with matching fingerprints. The others are not uploaded yet, or have been deleted.'
      : 'Held with matching fingerprints.';
  return html`<section class="card">
    ${renderIcon('tick', 'success')}
    <h1>This ${type} is unchanged</h1>
    <p>It is exactly the file that our server received.</p>
    <dl>
      ${renderDetail('First recorded by', companyName, 'The company chose this name itself.')}
      ${renderDetail('Owner’s e-mail', ownerEmail, 'Verified with a code sent to this address.')}
      ${renderDetail('Received', formatUtcTime(receivedAt))}
      ${type === 'report' && renderDetail('Original photos', `${matchingPhotoCount} of ${photoCount}`, photoNote)}
      ${isImported && renderDetail('Source', 'Imported', 'Added from a gallery, not taken with the Workmark camera.')}
      ${renderDetail('Fingerprint', html`<code>${sha256}</code>`)}
    </dl>
    <p class="note">
      A fingerprint shows that a file has not changed. It does not prove when or where a photo was taken.
    </p>
  </section>`;
}

function renderDetail(label, value, note) {
  return html`<div>
    <dt>${label}</dt>
    <dd><strong>${value}</strong>${note && html`<span class="note">${note}</span>`}</dd>
  </div>`;
}

function renderNoMatch() {
  return html`<section class="card">
    ${renderIcon('question', 'warning')}
    <h1>We have no record of this file</h1>
    <p>That does not always mean something is wrong. The usual reasons are:</p>
    <ul>
      <li>
        <strong>It has been changed.</strong> Editing, printing to PDF or saving again changes a file, and messaging
        apps shrink photos. Ask the company for the original.
      </li>
      <li>
        <strong>It is not uploaded yet.</strong> Work done without signal reaches us when the phone is back online.
      </li>
    </ul>
  </section>`;
}
