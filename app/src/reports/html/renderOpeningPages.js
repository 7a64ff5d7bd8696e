import { t } from '../../i18n/i18n.js';
import { formatCaptureTime } from '../../utils/format.js';
import { isLandscape } from '../layOutCover.js';
import { CONTENT_WIDTH_PX, TEXT_BOXES } from '../pageGeometry.js';
import { buildSignaturePath, SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '../signature.js';
import { fitText } from '../textBudget.js';
import { html, renderFittedText, renderPhotoImage } from './html.js';

const MAX_COVER_PHOTO_HEIGHT_PX = 528;

export function renderCoverPage({ cover, photos, sections }, snapshot, images) {
  return html`
    <div class="letterhead">
      ${images.logo && html`<img class="logo" src="${images.logo}" alt="" />`}
      ${renderFittedText('company-name', cover.companyName)}
      ${renderFittedText('company-details', cover.companyDetails)}
    </div>
    <div class="title-block">
      <div class="label accent">${t('pdf.photoReport')} · ${snapshot.shortId}</div>
      ${renderFittedText('title', cover.title)}
    </div>
    <div class="facts ${cover.facts.isStacked && 'stacked'}">${cover.facts.items.map(renderFact)}</div>
    ${photos.length > 0 && renderCoverPhotos(photos, images)}
    ${cover.stageCounts.length > 0 && html`<div class="stage-tiles">${cover.stageCounts.map(renderStageTile)}</div>`}
    ${renderTextPage({ sections }, snapshot)}
  `;
}

export function renderTextPage({ sections }, snapshot) {
  return sections.map(({ type, text, isContinued }) => {
    const heading = t(`pdf.sections.${type}`);
    const body = type === 'signOff' ? renderSignOff(snapshot) : html`<div class="text body">${text}</div>`;
    return html`<div>
      <h3 class="label">${isContinued ? t('pdf.continued', { heading }) : heading}</h3>
      ${body}
    </div>`;
  });
}

function renderFact({ label, value }) {
  return html`<div class="fact">
    <div class="label">${label}</div>
    ${renderFittedText('fact-value', value)}
  </div>`;
}

// The frames clip the photos. With `object-fit: cover`, Chromium would embed only the visible part of each image.
function renderCoverPhotos(photos, images) {
  const frameWidthPx = CONTENT_WIDTH_PX / photos.length;
  const photoHeightsPx = photos.map(({ widthPx, heightPx }) => Math.floor((frameWidthPx * heightPx) / widthPx));
  const maxHeightPx = Math.min(MAX_COVER_PHOTO_HEIGHT_PX, ...photoHeightsPx);
  const imageClass = photos.length === 1 && !isLandscape(photos[0]) ? 'contained' : 'full-width';
  const frames = photos.map(
    (photo) => html`<div class="frame">${renderPhotoImage(imageClass, images.photos.get(photo.id))}</div>`,
  );
  return html`<div class="cover-photos" style="max-height: ${maxHeightPx}px">${frames}</div>`;
}

function renderStageTile({ stage, count }) {
  return html`<div class="stage-tile stage-${stage}"><b>${count}</b> ${t(`common.stages.${stage}`)}</div>`;
}

function renderSignOff({ signOff, shortId }) {
  const time = formatCaptureTime({ capturedAt: signOff.signedAt, tzOffsetMin: signOff.tzOffsetMin });
  return html`<div class="sign-off">
    <svg viewBox="${SIGNATURE_VIEW_BOX}">
      <path d="${buildSignaturePath(signOff.strokes)}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
    </svg>
    <div>
      ${renderFittedText('signer-name', fitText(signOff.name, TEXT_BOXES.signerName))}
      <div>${t('pdf.signedAt', { time })}</div>
      <div class="meta">${t('pdf.signOffScope', { shortId })}</div>
    </div>
  </div>`;
}
