import { buildPhoto, buildProject } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { filterSelectedPhotos, getReportFileName } from '../../src/services/reports/reportSelectors.js';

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
    const report = { version: 1, generatedAt: new Date(2027, 0, 8, 23, 30).toISOString() };

    expect(getReportFileName(report, buildProject({ reference: 'P-0042' }))).toBe(
      'P-0042 Kitchen rewire 2027-01-08.pdf',
    );
  });

  it('adds the version after the first', () => {
    const report = { version: 2, generatedAt: new Date(2027, 0, 8).toISOString() };

    expect(getReportFileName(report, buildProject())).toMatch(/2027-01-08 v2\.pdf$/);
  });
});
