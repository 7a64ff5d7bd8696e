// Divides a snapshot into explicit pages. iOS repeats no footer and Android miscounts pages, so neither print engine
// may break a page itself.
import { splitIntoChunks } from '../utils/splitIntoChunks.js';
import { chooseCoverPhotos, layOutCover } from './layOutCover.js';
import { GAP_PX, HEIGHTS_PX, PAGE, TEXT_BOXES } from './pageGeometry.js';
import { estimateHeightPx, fitText, LINE_HEIGHT, splitIntoLines } from './textBudget.js';

const PHOTOS_PER_PAGE = { two: 2, four: 4 };
const PAIRS_PER_PAGE = 2;

const BODY_LINE_HEIGHT_PX = TEXT_BOXES.body.fontSizePx * LINE_HEIGHT;
const MIN_SECTION_LINE_COUNT = 3;
const MIN_FOOTER_TEXT_HEIGHT_PX = 16;
const FOOTER_PADDING_PX = 12;
const EVIDENCE_ROW_PADDING_PX = 15;
const EVIDENCE_LINE_HEIGHT_PX = TEXT_BOXES.evidenceAuthor.fontSizePx * LINE_HEIGHT;

const WHOLE_SENTENCES_PATTERN = /^.*([.!?] |[。\n])/s;

/** Returns the pages in order. Each has a `type`: cover, text, photos, pairs or evidence. */
export function paginateReport(snapshot) {
  const footerTextHeightPx = fitText(snapshot.branding.footer ?? '', TEXT_BOXES.footer).heightPx;
  const footerHeightPx = GAP_PX + FOOTER_PADDING_PX + Math.max(footerTextHeightPx, MIN_FOOTER_TEXT_HEIGHT_PX);
  const coverHeightPx = PAGE.heightPx - PAGE.topPaddingPx - PAGE.bottomPaddingPx - footerHeightPx;
  const bodyHeightPx = coverHeightPx - HEIGHTS_PX.runningHeader - GAP_PX;

  return [
    ...paginateOpening(snapshot, { coverHeightPx, bodyHeightPx }),
    ...splitIntoChunks(snapshot.photos, PHOTOS_PER_PAGE[snapshot.layout]).map((photos) => ({ type: 'photos', photos })),
    ...paginatePairs(snapshot),
    ...(snapshot.showEvidenceRecord ? paginateEvidence(snapshot.photos, bodyHeightPx) : []),
  ];
}

// The cover, then as many text pages as the summary, the job details and the sign-off need.
function paginateOpening(snapshot, { coverHeightPx, bodyHeightPx }) {
  const cover = layOutCover(snapshot);
  const photoHeightPx = HEIGHTS_PX.minCoverPhoto + GAP_PX;
  const hasRoomForPhoto = cover.heightPx + photoHeightPx <= coverHeightPx;
  const photos = hasRoomForPhoto ? chooseCoverPhotos(snapshot.photos.filter((photo) => photo.hasImage)) : [];

  const pages = [{ type: 'cover', cover, photos, sections: [] }];
  let freeHeightPx = coverHeightPx - cover.heightPx - (photos.length > 0 ? photoHeightPx : 0);

  function getFreeContentHeightPx() {
    return freeHeightPx - HEIGHTS_PX.sectionHeading;
  }

  function startPage() {
    pages.push({ type: 'text', photos: [], sections: [] });
    freeHeightPx = bodyHeightPx;
  }

  function reserveContentHeight(heightPx) {
    if (getFreeContentHeightPx() < heightPx) startPage();
  }

  function addSection(section, contentHeightPx) {
    pages.at(-1).sections.push(section);
    freeHeightPx = getFreeContentHeightPx() - contentHeightPx - GAP_PX;
  }

  function addText(type, text) {
    let remainingText = text.replace(/\n\s*\n/g, '\n\n').trim();
    let isContinued = false;
    while (remainingText) {
      const lines = splitIntoLines(remainingText, TEXT_BOXES.body);
      reserveContentHeight(Math.min(lines.length, MIN_SECTION_LINE_COUNT) * BODY_LINE_HEIGHT_PX);
      const pageText = takePageText(lines, Math.floor(getFreeContentHeightPx() / BODY_LINE_HEIGHT_PX));
      addSection({ type, text: pageText.trim(), isContinued }, estimateHeightPx(pageText, TEXT_BOXES.body));
      remainingText = remainingText.slice(pageText.length).trim();
      if (remainingText) startPage();
      isContinued = true;
    }
  }

  if (snapshot.summary) addText('summary', snapshot.summary);
  if (snapshot.project.jobDetails) addText('jobDetails', snapshot.project.jobDetails);
  if (snapshot.signOff) {
    reserveContentHeight(HEIGHTS_PX.signOffCard);
    addSection({ type: 'signOff' }, HEIGHTS_PX.signOffCard);
  }
  return pages;
}

// Text that continues on the next page stops at a sentence's end, if one is in its last two lines.
function takePageText(lines, maxLineCount) {
  if (lines.length <= maxLineCount) return lines.join('');
  const pageLines = lines.slice(0, maxLineCount);
  const lastLinesText = pageLines.splice(-2).join('');
  return pageLines.join('') + (WHOLE_SENTENCES_PATTERN.exec(lastLinesText)?.[0] ?? lastLinesText);
}

function paginatePairs({ pairs, photos }) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  return splitIntoChunks(pairs, PAIRS_PER_PAGE).map((pagePairs) => ({
    type: 'pairs',
    photos: pagePairs.flat().map((photoId) => photosById.get(photoId)),
  }));
}

// The first page also holds the introduction and the verification card.
function paginateEvidence(photos, bodyHeightPx) {
  const tableHeightPx = bodyHeightPx - HEIGHTS_PX.evidenceTableHead;
  const pages = [{ type: 'evidence', photos: [], rows: [], isContinued: false }];
  let freeHeightPx = tableHeightPx - HEIGHTS_PX.evidenceIntroduction - HEIGHTS_PX.verificationCard - 2 * GAP_PX;

  for (const photo of photos) {
    // The final line break makes an empty `deviceModel` count as a line: every row is at least two lines high.
    const author = `${photo.userName}\n${photo.deviceModel}\n`;
    const noteHeightPx = photo.isMoved ? EVIDENCE_LINE_HEIGHT_PX : 0;
    const rowHeightPx = estimateHeightPx(author, TEXT_BOXES.evidenceAuthor) + noteHeightPx + EVIDENCE_ROW_PADDING_PX;
    if (rowHeightPx > freeHeightPx) {
      pages.push({ type: 'evidence', photos: [], rows: [], isContinued: true });
      freeHeightPx = tableHeightPx;
    }
    pages.at(-1).rows.push(photo);
    freeHeightPx -= rowHeightPx;
  }
  return pages;
}
