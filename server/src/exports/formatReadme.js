import { formatUtcTime } from '../pages/format.js';

export function formatReadme({ workspace, project, photoFiles, reportFiles, exportedAt, verifyUrl }) {
  const isMissing = (file) => !file.remoteKey;
  const missingLines = [
    ...photoFiles
      .filter(isMissing)
      .map(({ number, stageName, userName }) => `  Photo ${number} (${stageName}), by ${userName}`),
    ...reportFiles.filter(isMissing).map(({ version }) => `  Report version ${version}`),
  ];
  const lines = [
    `${project.reference} ${project.title}`,
    `Evidence exported from Workmark by ${workspace.name} on ${formatUtcTime(exportedAt)}`,
    '',
    'photos/      The original photos, by stage, unchanged since capture. Deleted photos are left out.',
    'reports/     Each version of the report, as issued.',
    'photos.csv   The caption and capture details of each photo. Times and locations are those reported by the device.',
    'SHA256SUMS   The fingerprint of each file. To check them all, run: sha256sum -c SHA256SUMS',
    '',
    `To check one photo or report, open ${verifyUrl}`,
    '',
    missingLines.length > 0 ? 'Not uploaded yet, so missing from this export:' : 'Every photo and report is included.',
    ...missingLines,
  ];
  return `${lines.join('\r\n')}\r\n`;
}
