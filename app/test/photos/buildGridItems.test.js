import { buildPhoto } from '@workmark/domain/test/factories.js';
import { expect, it } from 'vitest';
import { buildGridItems } from '../../src/components/photos/buildGridItems.js';

const buildPhotos = (stages) => stages.map((stage) => buildPhoto({ annotation: { stage } }));

it('orders the headings by stage and omits empty stages', () => {
  const items = buildGridItems(buildPhotos(['unassigned', 'after', 'before']), 3);

  const headings = items.filter(({ type }) => type === 'heading');
  expect(headings.map(({ stage }) => stage)).toEqual(['before', 'after', 'unassigned']);
});

it('splits a stage into rows of columnCount photos', () => {
  const items = buildGridItems(buildPhotos(Array(7).fill('before')), 3);

  const rows = items.filter(({ type }) => type === 'row');
  expect(rows.map(({ photos }) => photos.length)).toEqual([3, 3, 1]);
});
