import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAccentColours } from '../../src/reports/accentColours.js';
import { chooseCoverPhotos } from '../../src/reports/layOutCover.js';
import { paginateReport } from '../../src/reports/paginateReport.js';
import { renderPageHtml, renderReportHtml } from '../../src/reports/renderReportHtml.js';
import { convertToSignaturePoint, findSignatureError } from '../../src/reports/signature.js';
import { splitIntoLines } from '../../src/reports/textBudget.js';
import { buildRecords, buildSnapshot } from './factories.js';

function listSections(snapshot) {
  return paginateReport(snapshot).flatMap((page) => page.sections ?? []);
}

describe('splitIntoLines', () => {
  it('loses no character of any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
        expect(splitIntoLines(text, { widthPx: 100, fontSizePx: 14 }).join('')).toBe(text);
      }),
    );
  });

  it('moves a word that does not fit to the next line', () => {
    expect(splitIntoLines('new consumer unit', { widthPx: 75, fontSizePx: 10 })).toEqual(['new consumer ', 'unit']);
  });
});

describe('paginateReport', () => {
  it('ends each page of a long summary at the end of a sentence', () => {
    const summary = 'The cable was replaced and tested. '.repeat(140).trim();

    const texts = listSections(buildSnapshot({ options: { summary } })).map((section) => section.text);

    expect(texts.map((text) => text.at(-1))).toEqual(['.', '.']);
    expect(texts.join(' ')).toBe(summary);
  });

  it('reduces a run of blank lines to one', () => {
    const snapshot = buildSnapshot({ options: { summary: `Start${'\n'.repeat(4000)}End` } });

    expect(listSections(snapshot).map((section) => section.text)).toEqual(['Start\n\nEnd']);
  });
});

describe('chooseCoverPhotos', () => {
  const buildLandscape = (stage) => ({ stage, widthPx: 4, heightPx: 3 });
  const buildPortrait = (stage) => ({ stage, widthPx: 3, heightPx: 4 });

  it.each([
    [
      'a landscape photo of the furthest stage',
      [buildLandscape('before'), buildLandscape('after'), buildPortrait('after')],
      [1],
    ],
    ['a staged photo before an unassigned one', [buildLandscape('before'), buildLandscape('unassigned')], [0]],
    [
      'the first and last of portrait photos',
      [buildPortrait('before'), buildPortrait('during'), buildPortrait('after')],
      [0, 2],
    ],
    ['a single portrait photo once', [buildPortrait('before')], [0]],
  ])('chooses %s', (_description, photos, expectedIndexes) => {
    expect(chooseCoverPhotos(photos).map((photo) => photos.indexOf(photo))).toEqual(expectedIndexes);
  });
});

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
    const images = { logo: null, photos: new Map() };

    const html = renderReportHtml(
      snapshot,
      pages.map((_, pageIndex) => renderPageHtml({ snapshot, pages, pageIndex, images })),
    );

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script>');
  });
});

describe('getAccentColours', () => {
  it('gives text a contrast of at least 4.5 on white for any accent colour', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
        expect(colord(getAccentColours(colord(rgb).toHex()).text).contrast('#FFFFFF')).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });

  it('leaves a dark colour unchanged', () => {
    expect(getAccentColours('#14508C')).toEqual({ rule: '#14508C', text: '#14508C' });
  });
});

describe('signature', () => {
  it('keeps a touch outside the pad on its edge', () => {
    expect(convertToSignaturePoint({ x: -20, y: 900 }, 350)).toEqual([0, 500]);
  });

  it.each([
    ['no stroke', [], 'empty'],
    ['a single tap', [[[5, 5]]], 'empty'],
    [
      'a line',
      [
        [
          [5, 5],
          [90, 40],
        ],
      ],
      null,
    ],
    ['4,001 points', [Array(4001).fill([5, 5])], 'tooLong'],
  ])('validates %s', (_description, strokes, expectedError) => {
    expect(findSignatureError(strokes)).toBe(expectedError);
  });
});
