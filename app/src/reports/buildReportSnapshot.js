// A snapshot is plain JSON with everything that a report prints, and nothing else: a hidden field or an internal note
// never enters it, so no renderer can print one.
import { hasLocation, isClockInaccurate, isLocationApproximate, listPhotoPairs, sortPhotos } from '@workmark/domain';

/** The id that the PDF prints in place of a version number, which the server may still change. */
export function formatShortReportId(reportId) {
  return `${reportId.slice(0, 4)}-${reportId.slice(4, 8)}`.toUpperCase();
}

/**
 * @param records `{ workspace, project, customer, site, photos }`; `customer` and `site` may be undefined.
 * @param options The choices of Report Builder.
 * @param issue `{ reportId, generatedAt, tzOffsetMin, preparedBy, verifyUrl }`
 * @param {string[]} unavailablePhotoIds The photos that print as a placeholder.
 * @param {(userId: string) => string} getUserName
 */
export function buildReportSnapshot({ records, options, issue, unavailablePhotoIds, getUserName }) {
  const { title, summary, layout, showTimestamps, showEvidenceRecord, showPairs, signOff } = options;
  const { name, logoKey, accentColour, address, phone, email, website, regNumber, footer } = records.workspace;
  const photos = sortPhotos(records.photos);
  const pairs = showPairs ? listPhotoPairs(photos) : [];

  return {
    ...issue,
    ...getProjectDetails(records),
    shortId: formatShortReportId(issue.reportId),
    title,
    summary,
    layout,
    showTimestamps,
    showEvidenceRecord,
    signOff,
    branding: { name, logoKey, accentColour, address, phone, email, website, regNumber, footer },
    photos: photos.map((photo, index) => ({
      number: index + 1,
      hasImage: !unavailablePhotoIds.includes(photo.id),
      ...buildPhotoEntry(photo, options, getUserName),
    })),
    pairs: pairs.map(({ before, after }) => [before.id, after.id]),
  };
}

/**
 * The text whose hash is a report's `contentSha256`. It changes when a new report would print something different.
 *
 * @param records As for `buildReportSnapshot`, but with every undeleted photo of the project.
 * @param {string[]} reportPhotoIds
 */
export function serialisePrintableContent(records, reportPhotoIds) {
  const printedIds = new Set(reportPhotoIds);
  const photos = sortPhotos(records.photos)
    .filter((photo) => photo.annotation.includeInReport || printedIds.has(photo.id))
    .map(({ id, annotation: { stage, caption, includeInReport, beforePhotoId, markup } }) => {
      // Arrays, because the server's JSON storage reorders the keys of an object.
      const shapes = (markup ?? []).map(({ type, colour, points, text }) => [type, colour, points, text]);
      return [id, stage, caption, includeInReport, beforePhotoId, shapes];
    });
  return JSON.stringify({ ...getProjectDetails(records), photos });
}

function getProjectDetails({ project, customer, site }) {
  return {
    project: { reference: project.reference, title: project.title, jobDetails: project.jobDetails },
    customerName: customer?.name ?? null,
    site: site ? { line1: site.line1, line2: site.line2, town: site.town, postcode: site.postcode } : null,
  };
}

function buildPhotoEntry({ id, capture, annotation, remoteFile }, { showLocation, showTimestamps }, getUserName) {
  return {
    id,
    stage: annotation.stage,
    caption: annotation.caption,
    markup: annotation.markup,
    isImported: capture.source === 'import',
    isMoved: capture.projectId !== annotation.projectId,
    widthPx: capture.widthPx,
    heightPx: capture.heightPx,
    sha256: capture.sha256,
    userName: getUserName(capture.capturedBy),
    deviceModel: capture.deviceModel,
    isUploaded: remoteFile !== null,
    time: showTimestamps ? buildTime(capture, remoteFile) : null,
    location: showLocation && hasLocation(capture) ? buildLocation(capture) : null,
  };
}

function buildTime(capture, remoteFile) {
  return {
    capturedAt: capture.capturedAt,
    tzOffsetMin: capture.tzOffsetMin,
    isClockInaccurate: isClockInaccurate(capture),
    receivedAt: remoteFile?.receivedAt ?? null,
  };
}

function buildLocation(capture) {
  const { lat, lng, accuracyM, isLocationMocked } = capture;
  return { lat, lng, accuracyM, isLocationMocked, isApproximate: isLocationApproximate(capture) };
}
