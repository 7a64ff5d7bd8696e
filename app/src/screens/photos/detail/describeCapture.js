// The wording of the "Original capture" panel.
import { hasLocation, isClockInaccurate, isLocationApproximate } from '@workmark/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '../../../i18n/i18n.js';
import { formatCaptureTime, formatCoordinates, joinDetails } from '../../../utils/format.js';
import { restrictLineBreaks } from '../restrictLineBreaks.js';

const LABEL_KEYS = {
  camera: { time: 'taken', author: 'takenBy', project: 'takenIn' },
  import: { time: 'imported', author: 'importedBy', project: 'importedInto' },
};

/** Returns `[{ label, value }]`. `captureProject` is the project of `capture.projectId`, when this device has it. */
export function listCaptureFacts({ capture, annotation }, { authorName, captureProject }) {
  const labelKeys = LABEL_KEYS[capture.source];
  const isMoved = capture.projectId !== annotation.projectId;
  const valuesByLabelKey = {
    [labelKeys.time]: formatCaptureTime(capture),
    location: capture.source === 'camera' && describeLocation(capture),
    [labelKeys.author]: authorName,
    [labelKeys.project]: isMoved && describeProject(captureProject),
    device: capture.deviceModel,
  };
  return Object.entries(valuesByLabelKey)
    .filter(([, value]) => value)
    .map(([labelKey, value]) => ({ label: t(`photos.capture.${labelKey}`), value }));
}

/** Sentences that qualify the recorded time or location. */
export function listCaptureNotes(capture) {
  const notes = [];
  if (capture.source === 'import') notes.push(t('photos.capture.importNote'));
  if (isClockInaccurate(capture)) {
    // `clockOffsetMs` is server time minus device time, so a slow clock has a positive offset.
    const noteKey = capture.clockOffsetMs > 0 ? 'clockSlowNote' : 'clockFastNote';
    notes.push(t(`photos.capture.${noteKey}`, { duration: formatDistanceStrict(0, capture.clockOffsetMs) }));
  }
  if (capture.isLocationMocked) notes.push(t('photos.capture.mockedNote'));
  return notes;
}

/** Groups of eight digits, so that the hash can wrap. */
export function formatHash(sha256) {
  return sha256.match(/.{8}/g).join(' ');
}

function describeLocation(capture) {
  if (!hasLocation(capture)) return t(`photos.capture.noLocation.${capture.locationStatus}`);
  const coordinates = formatCoordinates(capture);
  if (!isLocationApproximate(capture)) return coordinates;
  return restrictLineBreaks(t('photos.capture.approximate', { coordinates }));
}

function describeProject(project) {
  return project ? joinDetails([project.reference, project.title]) : t('photos.capture.unknownProject');
}
