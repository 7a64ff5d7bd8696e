import { extname } from 'node:path';
import { getDisplayName, sanitiseBaseName, sortPhotos, STAGES } from '@workmark/domain';
import { computeSha256 } from '../computeSha256.js';
import { formatCaptureCsv } from './formatCaptureCsv.js';
import { formatReadme } from './formatReadme.js';

/** The entries of a project's evidence archive, for `writeZip`. */
export function listArchiveEntries({ photos, reports, members, ...context }) {
  const userNames = new Map(members.map((member) => [member.userId, getDisplayName(member)]));
  const photoFiles = sortPhotos(photos).map((photo, index) => describePhotoFile(photo, index + 1, userNames));
  const reportFiles = reports.map(describeReportFile);
  const storedFiles = [...photoFiles, ...reportFiles].filter((file) => file.remoteKey);

  const textFiles = [
    describeTextFile('README.txt', formatReadme({ ...context, photoFiles, reportFiles })),
    describeTextFile('photos.csv', formatCaptureCsv(photoFiles)),
  ];
  const checksumLines = [...textFiles, ...storedFiles].map(({ sha256, path }) => `${sha256}  ${path}\n`);
  return [...textFiles, { path: 'SHA256SUMS', text: checksumLines.join('') }, ...storedFiles];
}

function describeTextFile(path, text) {
  return { path, text, sha256: computeSha256(text) };
}

function describePhotoFile(photo, number, userNames) {
  const { capture, annotation, remoteFile } = photo;
  const stageName = annotation.stage[0].toUpperCase() + annotation.stage.slice(1);
  const directory = `photos/${STAGES.indexOf(annotation.stage) + 1} ${stageName}`;
  return {
    photo,
    number,
    stageName,
    userName: userNames.get(capture.capturedBy) ?? 'Former member',
    sha256: capture.sha256,
    remoteKey: remoteFile?.remoteKey,
    path: remoteFile && `${directory}/${String(number).padStart(4, '0')}${extname(remoteFile.remoteKey)}`,
  };
}

function describeReportFile({ version, title, pdfSha256, pdfRemoteKey }) {
  const path = `reports/${sanitiseBaseName(`Version ${version} ${title}`)}.pdf`;
  return { version, path, sha256: pdfSha256, remoteKey: pdfRemoteKey };
}
