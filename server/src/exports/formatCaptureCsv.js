import { hasLocation, isClockInaccurate, isLocationApproximate } from '@workmark/domain';
import { stringify } from 'csv-stringify/sync';
import { MINUTE_MS } from '../clock.js';

const COLUMNS = {
  number: 'No.',
  path: 'File',
  stageName: 'Stage',
  caption: 'Caption',
  source: 'Source',
  takenAt: 'Taken (local time)',
  importedAt: 'Imported (local time)',
  tzOffsetMin: 'UTC offset (minutes)',
  lat: 'Latitude',
  lng: 'Longitude',
  accuracyM: 'Accuracy (m)',
  userName: 'By',
  deviceModel: 'Device',
  receivedAt: 'Received by server (UTC)',
  sha256: 'SHA-256',
  remarks: 'Remarks',
};

// Excel needs the byte order mark to read UTF-8, and evaluates text that starts with "=", "+", "-" or "@".
const EXCEL_OPTIONS = {
  bom: true,
  record_delimiter: 'windows',
  quoted_match: /\n/,
  escape_formulas: true,
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
};

export function formatCaptureCsv(photoFiles) {
  return stringify(photoFiles.map(buildRow), { ...EXCEL_OPTIONS, header: true, columns: COLUMNS });
}

function buildRow({ photo, ...file }) {
  const { capture, annotation, remoteFile } = photo;
  const isImported = capture.source === 'import';
  const localTime = formatCsvTime(capture.capturedAt, capture.tzOffsetMin);
  return {
    ...capture,
    ...file,
    caption: annotation.caption,
    source: isImported ? 'Imported' : 'Camera',
    takenAt: isImported ? null : localTime,
    importedAt: isImported ? localTime : null,
    receivedAt: remoteFile && formatCsvTime(remoteFile.receivedAt, 0),
    remarks: listRemarks(photo).join('; '),
  };
}

function listRemarks({ capture, annotation, remoteFile }) {
  const remarks = [
    !remoteFile && 'Not uploaded yet',
    hasLocation(capture) && isLocationApproximate(capture) && 'Approximate location',
    capture.isLocationMocked && 'Simulated location',
    isClockInaccurate(capture) && 'Device clock was more than five minutes out',
    capture.projectId !== annotation.projectId && 'Moved from another project',
  ];
  return remarks.filter(Boolean);
}

/** "2027-01-08 10:24:17", which Excel reads as a date in every locale. */
function formatCsvTime(timestamp, offsetMin) {
  return new Date(Date.parse(timestamp) + offsetMin * MINUTE_MS).toISOString().slice(0, 19).replace('T', ' ');
}
