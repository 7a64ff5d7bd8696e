import { buildPhoto } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { serialisePrintableContent } from '../../src/reports/buildReportSnapshot.js';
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
