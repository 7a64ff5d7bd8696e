import { format } from 'date-fns/format';
import { renderSVG } from 'uqr';
import { t } from '../../i18n/i18n.js';
import { formatDate, formatUtcOffset, getCaptureDate } from '../../utils/format.js';
import { TEXT_BOXES } from '../pageGeometry.js';
import { fitText } from '../textBudget.js';
import { html, renderFittedText, trustHtml } from './html.js';

const HASH_LINE_LENGTH = 32;

export function renderEvidencePage({ rows, isContinued }, snapshot) {
  const table = rows.length > 0 && renderTable(rows, snapshot);
  if (isContinued) return table;
  const hasImportedPhotos = snapshot.photos.some((photo) => photo.isImported);
  return html`
    <p>${t('pdf.evidence.introduction')} ${hasImportedPhotos && t('pdf.evidence.importedNote')}</p>
    ${table} ${renderVerificationCard(snapshot)}
  `;
}

function renderTable(rows, { showTimestamps }) {
  return html`<table>
    <tr>
      <th class="number-column">${t('pdf.evidence.number')}</th>
      <th class="time-column">${t(showTimestamps ? 'pdf.evidence.taken' : 'pdf.evidence.source')}</th>
      <th>${t('pdf.evidence.author')}</th>
      <th class="time-column">${t('pdf.evidence.receivedByServer')}</th>
      <th class="hash-column">${t('pdf.evidence.hash')}</th>
    </tr>
    ${rows.map(renderRow)}
  </table>`;
}

function renderRow(photo) {
  return html`<tr>
    <td><b>${photo.number}</b></td>
    <td>${renderOrigin(photo)}</td>
    <td class="author">
      ${photo.userName}<br />${photo.deviceModel}
      ${photo.isMoved && html`<div class="meta">${t('pdf.evidence.moved')}</div>`}
    </td>
    <td>${renderReceipt(photo)}</td>
    <td class="hash">${photo.sha256.slice(0, HASH_LINE_LENGTH)}<br />${photo.sha256.slice(HASH_LINE_LENGTH)}</td>
  </tr>`;
}

function renderOrigin({ isImported, time }) {
  if (isImported) return html`<b>${t('pdf.imported')}</b> ${time && renderTime(time.capturedAt, time.tzOffsetMin)}`;
  return time ? renderTime(time.capturedAt, time.tzOffsetMin) : t('pdf.evidence.camera');
}

function renderReceipt({ isUploaded, time }) {
  if (!isUploaded) return t('pdf.evidence.notUploaded');
  return time ? renderTime(time.receivedAt, time.tzOffsetMin) : t('pdf.evidence.received');
}

function renderTime(timestamp, tzOffsetMin) {
  const date = getCaptureDate({ capturedAt: timestamp, tzOffsetMin });
  return html`${formatDate(date)}<br />${format(date, 'HH:mm:ss')} ${formatUtcOffset(tzOffsetMin)}`;
}

function renderVerificationCard({ verifyUrl, branding }) {
  const instructions = t('pdf.evidence.verifyInstructions', { companyName: branding.name });
  return html`<div class="verification">
    ${trustHtml(renderSVG(verifyUrl, { border: 2, ecc: 'M' }))}
    <div>
      <b>${t('pdf.evidence.verifyTitle')}</b>
      ${renderFittedText('instructions', fitText(instructions, TEXT_BOXES.verification))}
      <a href="${verifyUrl}">${verifyUrl}</a>
    </div>
  </div>`;
}
