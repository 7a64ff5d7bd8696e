import { describe, expect, it } from 'vitest';
import { paginateReport } from '../../src/reports/paginateReport.js';
import { renderPageHtml, renderReportHtml } from '../../src/reports/renderReportHtml.js';
import { buildRecords, buildSnapshot } from './factories.js';

describe('renderReportHtml', () => {
  it('escapes every text that a user typed', () => {
    const text = '"><script>';
    const records = buildRecords({
      workspace: { name: text, address: text, phone: text, email: text, website: text, regNumber: text, footer: text },
      project: { title: text, reference: text, jobDetails: text },
      customer: { name: text },
      site: { line1: text, line2: text, town: text, postcode: text },
      capture: { deviceModel: text },
      annotation: { caption: text, markup: [{ type: 'text', colour: '#FFFFFF', points: [[1, 1]], text }] },
    });
    const signOff = { name: text, strokes: [[[1, 1]]], signedAt: '2027-01-08T10:00:00Z', tzOffsetMin: 0 };
    const snapshot = buildSnapshot({ records, options: { title: text, summary: text, signOff }, userName: text });
    const pages = paginateReport(snapshot);
    const images = { logo: null, photos: new Map([[snapshot.photos[0].id, { dataUri: '', widthPx: 4, heightPx: 3 }]]) };

    const html = renderReportHtml(
      snapshot,
      pages.map((_, pageIndex) => renderPageHtml({ snapshot, pages, pageIndex, images })),
    );

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script>');
  });
});
