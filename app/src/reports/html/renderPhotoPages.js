import { t } from '../../i18n/i18n.js';
import { renderMarkupSvg } from '../../markup/renderMarkupSvg.js';
import { formatCaptureTime, formatCoordinates, joinDetails } from '../../utils/format.js';
import { TEXT_BOXES } from '../pageGeometry.js';
import { fitText } from '../textBudget.js';
import { escapeNonAscii, html, renderFittedText, renderPhotoImage, trustHtml } from './html.js';

const PLACEHOLDER_ICON = html`<svg viewBox="0 0 24 24">
  <rect x="2.5" y="4.5" width="19" height="15" rx="2.5" />
  <circle cx="16" cy="9.5" r="1.5" />
  <path d="M2.5 16.5l6-6 9 9M14.5 16.5l3-3 4 4" />
</svg>`;

// A photo that is alone on its page gets the wide cell in both layouts.
export function renderPhotoPage({ photos }, { layout }, images) {
  if (layout === 'four' && photos.length > 1) return renderTwoColumns(photos, images);
  const rows = photos.map(
    (photo) => html`<div class="photo-row one-column">${renderCell(photo, images, TEXT_BOXES.sideCaption)}</div>`,
  );
  return html`<div class="photo-rows">${rows}</div>`;
}

export function renderPairsPage({ photos }, _snapshot, images) {
  return renderTwoColumns(photos, images);
}

function renderTwoColumns(photos, images) {
  const cells = photos.map((photo) => renderCell(photo, images, TEXT_BOXES.caption));
  return html`<div class="photo-rows">
    <div class="photo-row two-columns">${cells.slice(0, 2)}</div>
    <div class="photo-row two-columns">${cells.slice(2)}</div>
  </div>`;
}

// The frame and the details are separate grid items, so that the photos of a row keep one height.
function renderCell(photo, images, captionBox) {
  const caption = photo.caption?.replace(/\s+/g, ' ');
  return html`
    <div class="frame">${renderImage(photo, images)}</div>
    <div class="details">
      <div class="photo-heading">
        <b>${t('pdf.photoNumber', { number: photo.number })}</b>
        <span class="badge stage-${photo.stage}">${t(`common.stages.${photo.stage}`)}</span>
      </div>
      ${caption && renderFittedText('caption', fitText(caption, captionBox))}
      <div class="meta">${listCaptureFacts(photo).map((fact) => html`<div>${fact}</div>`)}</div>
    </div>
  `;
}

function renderImage(photo, images) {
  if (!photo.hasImage) return html`<div class="placeholder">${PLACEHOLDER_ICON}${t('pdf.imageUnavailable')}</div>`;
  return html`
    ${renderPhotoImage('contained', images.photos.get(photo.id))}
    ${trustHtml(escapeNonAscii(renderMarkupSvg(photo.markup, photo)))}
  `;
}

function listCaptureFacts({ isImported, time, location }) {
  if (isImported) return [time ? t('pdf.importedAt', { time: formatCaptureTime(time) }) : t('pdf.imported')];
  const facts = [
    time && formatCaptureTime(time),
    time?.isClockInaccurate && t('pdf.clockInaccurate'),
    location && formatLocation(location),
  ];
  return facts.filter(Boolean);
}

function formatLocation(location) {
  return joinDetails([
    formatCoordinates(location),
    location.isApproximate && t('pdf.approximate'),
    location.isLocationMocked && t('pdf.simulated'),
  ]);
}
