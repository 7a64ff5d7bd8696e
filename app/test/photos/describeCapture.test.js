import { buildCapture, buildPhoto, buildProject } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { formatHash, listCaptureFacts, listCaptureNotes } from '../../src/screens/photos/detail/describeCapture.js';

function getFactsByLabel(overrides) {
  const facts = listCaptureFacts(buildPhoto(overrides), { authorName: 'Sam Taylor', captureProject: buildProject() });
  return Object.fromEntries(facts.map(({ label, value }) => [label, value]));
}

describe('listCaptureFacts', () => {
  it('lists the time, location, author and device of a camera photo', () => {
    expect(getFactsByLabel()).toEqual({
      Taken: '8 Jan 2027, 10:00:00 UTC+0',
      Location: '53.99212, −1.54181 (±6 m)',
      'Taken by': 'Sam Taylor',
      Device: 'Pixel 8',
    });
  });

  it('lists neither a time taken nor a location for an imported photo', () => {
    const facts = getFactsByLabel({ capture: { source: 'import', locationStatus: 'unavailable' } });

    expect(Object.keys(facts)).toEqual(['Imported', 'Imported by', 'Device']);
  });

  it.each([{ accuracyM: 101 }, { locationAgeMs: 120_001 }, { accuracyM: null }])(
    'labels a fix with %j as approximate',
    (capture) => {
      expect(getFactsByLabel({ capture }).Location).toContain('approximate');
    },
  );

  it.each(['denied', 'unavailable'])('shows no coordinates for locationStatus %s', (locationStatus) => {
    expect(getFactsByLabel({ capture: { locationStatus } }).Location).toMatch(/^Not recorded/);
  });

  it('names the project in which a moved photo was taken', () => {
    const facts = getFactsByLabel({ annotation: { projectId: buildProject().id } });

    expect(facts['Taken in']).toBe('P-0001 · Kitchen rewire');
  });
});

describe('listCaptureNotes', () => {
  it.each([
    [{ clockOffsetMs: 12 * 60_000 }, '12 minutes slow'],
    [{ clockOffsetMs: -2 * 3_600_000 }, '2 hours fast'],
    [{ isLocationMocked: true }, 'not by its GPS'],
  ])('notes %j', (capture, expectedText) => {
    expect(listCaptureNotes(buildCapture(capture))).toEqual([expect.stringContaining(expectedText)]);
  });

  it('has no note for a clock that is exactly five minutes out', () => {
    expect(listCaptureNotes(buildCapture({ clockOffsetMs: 5 * 60_000 }))).toEqual([]);
  });
});

describe('formatHash', () => {
  it('keeps all 64 digits', () => {
    const sha256 = '0123456789abcdef'.repeat(4);

    expect(formatHash(sha256).replace(/\s/g, '')).toBe(sha256);
  });
});
