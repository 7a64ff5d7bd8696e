import { t } from '../i18n/i18n.js';
import { formatDate, getCaptureDate, joinDetails } from '../utils/format.js';
import { buildStylesheet } from './html/buildStylesheet.js';
import { html, renderFittedText, trustHtml } from './html/html.js';
import { renderEvidencePage } from './html/renderEvidencePage.js';
import { renderCoverPage, renderTextPage } from './html/renderOpeningPages.js';
import { renderPairsPage, renderPhotoPage } from './html/renderPhotoPages.js';
import { hasStage } from './layOutCover.js';
import { TEXT_BOXES } from './pageGeometry.js';
import { estimateHeightPx, fitText } from './textBudget.js';

const BODY_RENDERERS = {
  cover: renderCoverPage,
  text: renderTextPage,
  photos: renderPhotoPage,
  pairs: renderPairsPage,
  evidence: renderEvidencePage,
};

/** Returns the document for one print call. `pageHtmls` are results of `renderPageHtml`. */
export function renderReportHtml(snapshot, pageHtmls) {
  const styleElement = trustHtml(`<style>${buildStylesheet(snapshot.branding.accentColour)}</style>`);
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${snapshot.title}</title>
        ${styleElement}
      </head>
      <body>
        ${pageHtmls.map(trustHtml)}
      </body>
    </html>`.toString();
}

/**
 * @param pages The result of `paginateReport`.
 * @param {{ logo: object|null, photos: Map<string, object> }} images The logo's data URI, and the argument of
 *   `renderPhotoImage` for each of the page's photos.
 */
export function renderPageHtml({ snapshot, pages, pageIndex, images }) {
  const page = pages[pageIndex];
  return html`<section class="page">
    ${page.type !== 'cover' && renderHeader(page, snapshot)} ${BODY_RENDERERS[page.type](page, snapshot, images)}
    ${renderFooter(snapshot, pageIndex + 1, pages.length)}
  </section>`.toString();
}

function renderHeader(page, snapshot) {
  return html`<header>
    <h2>${getPageHeading(page)}</h2>
    <div class="running-title">${getRunningTitle(snapshot)}</div>
  </header>`;
}

function getPageHeading({ type, photos }) {
  if (type !== 'photos' || !photos.some(hasStage)) return t(`pdf.headings.${type}`);
  const stages = new Set(photos.map((photo) => photo.stage));
  return joinDetails([...stages].map((stage) => t(`common.stages.${stage}`)));
}

// Parts that do not fit are dropped whole. The cover prints them in full.
function getRunningTitle({ branding, project, shortId }) {
  const box = TEXT_BOXES.runningTitle;
  const candidates = [
    joinDetails([branding.name, project.reference, project.title]),
    joinDetails([branding.name, project.reference]),
    project.reference,
  ];
  return candidates.find((text) => estimateHeightPx(text, box) <= box.maxHeightPx) ?? shortId;
}

function renderFooter({ branding, generatedAt, tzOffsetMin }, pageNumber, pageCount) {
  const date = formatDate(getCaptureDate({ capturedAt: generatedAt, tzOffsetMin }));
  return html`<footer>
    ${renderFittedText('footer-text', fitText(branding.footer ?? '', TEXT_BOXES.footer))}
    <div>${date} · <b>${t('pdf.pageNumber', { pageNumber, pageCount })}</b></div>
  </footer>`;
}
