import { describe, expect, it } from 'vitest';
import { paginateReport } from '../../src/reports/paginateReport.js';
import { buildSnapshot } from './factories.js';

function listSections(snapshot) {
  return paginateReport(snapshot).flatMap((page) => page.sections ?? []);
}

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
