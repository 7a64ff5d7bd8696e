// Chooses the content of the first page above its summary, and estimates the height that it takes.
import { STAGES } from '@workmark/domain';
import { t } from '../i18n/i18n.js';
import { joinDetails, listAddressLines } from '../utils/format.js';
import { GAP_PX, HEIGHTS_PX, TEXT_BOXES } from './pageGeometry.js';
import { estimateHeightPx, fitText } from './textBudget.js';

// The letterhead's rule, the line above the title and the padding of the facts card.
const FIXED_HEIGHT_PX = 104;
const FACT_LABEL_HEIGHT_PX = 20;
const STACKED_FACT_GAP_PX = 6;

/** The lines at the right of the letterhead. */
export function listCompanyDetails({ address, phone, email, website, regNumber }) {
  const lines = [
    address?.replace(/,?\s*\n\s*/g, ', '),
    joinDetails([phone, email]),
    joinDetails([website, regNumber && t('pdf.registration', { regNumber })]),
  ];
  return lines.filter(Boolean);
}

export function layOutCover(snapshot) {
  const companyName = fitText(snapshot.branding.name, TEXT_BOXES.companyName);
  const companyDetails = fitText(listCompanyDetails(snapshot.branding).join('\n'), TEXT_BOXES.companyDetails);
  const title = fitText(snapshot.title, TEXT_BOXES.title);
  const facts = layOutFacts(snapshot);
  const stageCounts = countStages(snapshot.photos);

  const blockHeightsPx = [
    Math.max(HEIGHTS_PX.logo, companyName.heightPx, companyDetails.heightPx),
    title.heightPx,
    facts.heightPx,
    HEIGHTS_PX.stageTiles,
  ];
  const heightPx = blockHeightsPx.reduce((totalPx, blockPx) => totalPx + blockPx + GAP_PX, FIXED_HEIGHT_PX);
  return { companyName, companyDetails, title, facts, stageCounts, heightPx };
}

/**
 * The cover shows the furthest stage of the work: its last landscape photo, or else its last photo beside the
 * first portrait photo of the report, since two portrait photos fill the same frame.
 */
export function chooseCoverPhotos(photos) {
  const stagedPhotos = photos.filter(hasStage);
  const lastPhoto = stagedPhotos.at(-1) ?? photos.at(-1);
  if (!lastPhoto) return [];

  const landscapePhoto = photos.filter((photo) => photo.stage === lastPhoto.stage && isLandscape(photo)).at(-1);
  if (landscapePhoto) return [landscapePhoto];
  const firstPortraitPhoto = photos.find((photo) => !isLandscape(photo));
  return [...new Set([firstPortraitPhoto, lastPhoto])];
}

export function isLandscape({ widthPx, heightPx }) {
  return widthPx > heightPx;
}

export function hasStage(photo) {
  return photo.stage !== 'unassigned';
}

function countStages(photos) {
  if (!photos.some(hasStage)) return [];
  const counts = STAGES.map((stage) => ({ stage, count: photos.filter((photo) => photo.stage === stage).length }));
  return counts.filter(({ count }) => count > 0);
}

function listFacts({ customerName, site, project, preparedBy }) {
  const facts = [
    { label: t('pdf.customer'), text: customerName },
    { label: t('pdf.site'), text: site && listAddressLines(site).join('\n') },
    { label: t('pdf.reference'), text: project.reference },
    { label: t('pdf.preparedBy'), text: preparedBy },
  ];
  return facts.filter(({ text }) => text);
}

// Facts stand side by side, unless one is too long for a column.
function layOutFacts(snapshot) {
  const facts = listFacts(snapshot);
  const columnHeightPx = Math.max(...facts.map(({ text }) => estimateHeightPx(text, TEXT_BOXES.columnFact)));
  const isStacked = columnHeightPx > TEXT_BOXES.columnFact.maxHeightPx;
  const box = isStacked ? TEXT_BOXES.stackedFact : TEXT_BOXES.columnFact;
  const items = facts.map(({ label, text }) => ({ label, value: fitText(text, box) }));

  const stackedHeightPx = items.reduce((totalPx, { value }) => totalPx + value.heightPx + STACKED_FACT_GAP_PX, 0);
  return { isStacked, items, heightPx: isStacked ? stackedHeightPx : FACT_LABEL_HEIGHT_PX + columnHeightPx };
}
