import { buildPhoto, buildProject } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { serialisePrintableContent } from '../../src/reports/buildReportSnapshot.js';
import { filterSelectedPhotos, getReportFileName } from '../../src/services/reports/reportSelectors.js';
import { buildRecords, buildSnapshot, PHOTO_ID } from './factories.js';

describe('buildReportSnapshot', () => {
  it('omits a pair whose earlier photo is not in the report', () => {
    const records = buildRecords({ annotation: { beforePhotoId: buildPhoto().id } });

    expect(buildSnapshot({ records, options: { showPairs: true } }).pairs).toEqual([]);
  });

  it('accepts a project whose customer and site have not synced', () => {
    const records = { ...buildRecords(), customer: undefined, site: undefined };

    expect(buildSnapshot({ records })).toMatchObject({ customerName: null, site: null });
  });
});

describe('serialisePrintableContent', () => {
  const serialise = (overrides) => serialisePrintableContent(buildRecords(overrides), [PHOTO_ID]);

  it.each([
    ['a caption', { annotation: { caption: 'Cracked tile' } }],
    ['a stage', { annotation: { stage: 'after' } }],
    ['the job details', { project: { jobDetails: 'Fit six sockets' } }],
    ['the name of the customer', { customer: { name: 'A. Landlord' } }],
    ['the site', { site: { town: 'Leeds' } }],
  ])('changes with %s', (_description, overrides) => {
    expect(serialise(overrides)).not.toBe(serialise());
  });

  it.each([
    ['internal notes', { project: { notes: 'Dog in the garden' } }],
    ['archiving', { project: { archivedAt: '2027-01-09T10:00:00.000Z' } }],
    ['a finished upload', { remoteFile: { receivedAt: '2027-01-09T10:00:00.000Z' } }],
  ])('does not change with %s', (_description, overrides) => {
    expect(serialise(overrides)).toBe(serialise());
  });
});

describe('filterSelectedPhotos', () => {
  it.each([
    [true, undefined, 1],
    [false, undefined, 0],
    [true, false, 0],
    [false, true, 1],
  ])('with includeInReport %s and the choice %s, selects %i', (includeInReport, choice, expectedCount) => {
    const photo = buildPhoto({ annotation: { includeInReport } });

    expect(filterSelectedPhotos([photo], { [photo.id]: choice })).toHaveLength(expectedCount);
  });
});

describe('getReportFileName', () => {
  it('joins the reference, the title and the local date', () => {
    const report = { generatedAt: new Date(2027, 0, 8, 23, 30).toISOString() };

    expect(getReportFileName(report, buildProject({ reference: 'P-0042' }))).toBe(
      'P-0042 Kitchen rewire 2027-01-08.pdf',
    );
  });
});
