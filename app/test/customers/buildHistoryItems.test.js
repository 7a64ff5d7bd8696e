import { buildProject } from '@workmark/domain/test/factories.js';
import { expect, it } from 'vitest';
import { buildHistoryItems } from '../../src/screens/customers/detail/buildHistoryItems.js';
import { buildRecords } from '../support/buildRecords.js';

it('gives a section without records an empty item', () => {
  const project = buildProject();

  const items = buildHistoryItems(buildRecords({ projects: [project] }), project.customerId);

  expect(items.map(({ type }) => type)).toEqual(['heading', 'empty', 'heading', 'project', 'heading', 'empty']);
});

it('lists only the reports of the projects of customerId, newest first', () => {
  const projects = [buildProject(), buildProject()];
  const reports = [
    { id: 'older', projectId: projects[0].id, generatedAt: '2027-01-01T10:00:00.000Z' },
    { id: 'newer', projectId: projects[0].id, generatedAt: '2027-01-02T10:00:00.000Z' },
    { id: 'other-customer', projectId: projects[1].id, generatedAt: '2027-01-03T10:00:00.000Z' },
  ];

  const items = buildHistoryItems(buildRecords({ projects, reports }), projects[0].customerId);

  expect(items.filter(({ type }) => type === 'report').map(({ key }) => key)).toEqual(['newer', 'older']);
});
