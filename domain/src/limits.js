const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const DAY_MS = 24 * 60 * 60 * 1000;

export const LIMITS = Object.freeze({
  lineLength: 200,
  longTextLength: 5000,
  workspaceNameMinLength: 2,
  workspaceNameLength: 80,
  titleLength: 120,
  captionLength: 500,
  footerLength: 300,
  logoBytes: 2 * MEGABYTE,
  photoBytes: 40 * MEGABYTE,
  photoPixels: 110_000_000,
  markupBytes: 5 * KILOBYTE,
  pdfBytes: 100 * MEGABYTE,
  reportPhotoCount: 200,
  // Android's SQLite cursor cannot read a value above 2 MB, and the outbox stores a snapshot as one value.
  snapshotBytes: 1800 * KILOBYTE,
  pushMutationCount: 200,
  pushBytes: 5 * MEGABYTE,
  pullRecordCount: 200,
  inviteLifetimeDays: 7,
  reportLinkLifetimeDays: 30,
  deletedPhotoRetentionDays: 30,
});
