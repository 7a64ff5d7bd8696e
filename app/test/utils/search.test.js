import { buildCustomer, buildProject, buildSite, DEFAULT_TIMESTAMP } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import { searchEntries } from '../../src/utils/search.js';
import {
  buildCustomerIndex,
  buildProjectIndex,
  searchProjectsByStatus,
  sortByRecentWork,
} from '../../src/utils/searchIndexes.js';
import { buildRecords } from '../support/buildRecords.js';

describe('project search', () => {
  const customer = buildCustomer({ name: 'Zoë O’Brien-Łukasz' });
  const site = buildSite({ line1: '14 Mill Lane', line2: 'Flat 2', town: 'Stoke-on-Trent', postcode: 'ST1 2AB' });
  const project = buildProject({
    title: 'Café rewire',
    reference: 'P-0042',
    previousReference: 'P-0007',
    customerId: customer.id,
    siteId: site.id,
  });
  const index = buildProjectIndex(buildRecords({ projects: [project], customers: [customer], sites: [site] }));

  it.each([
    ['a blank query', '  '],
    ['the title in another case', 'REWIRE'],
    ['the title without its accent', 'cafe'],
    ['a query with an extra accent', 'rewíre'],
    ['the reference', 'P-0042'],
    ['the reference without its hyphen', 'p0042'],
    ['the previous reference', 'P-0007'],
    ['the customer with a straight apostrophe', "o'brien"],
    ['the customer without an apostrophe', 'obrien'],
    ['a letter that has no decomposition', 'lukasz'],
    ['the first address line', '14 mill lane'],
    ['the second address line', 'flat 2'],
    ['the town without its hyphens', 'stoke on trent'],
    ['the postcode with its space', 'st1 2ab'],
    ['the postcode without its space', 'ST12AB'],
    ['words of several fields in any order', 'mill, zoe rewire'],
  ])('matches %s', (_description, query) => {
    expect(searchEntries(index, query).map((entry) => entry.project)).toEqual([project]);
  });

  it.each([
    ['an absent word', 'boiler'],
    ['one absent word among matching words', 'cafe boiler'],
    ['regular expression syntax', '.*'],
    ['the text of a null field', 'null'],
  ])('does not match %s', (_description, query) => {
    expect(searchEntries(index, query)).toEqual([]);
  });

  it('groups matches by project status', () => {
    const archivedProject = buildProject({ title: 'Boiler swap', archivedAt: DEFAULT_TIMESTAMP });
    const records = buildRecords({ projects: [project, archivedProject] });

    const matches = searchProjectsByStatus(buildProjectIndex(records), 'boiler');

    expect(matches).toMatchObject({ in_progress: [], reported: [], archived: [{ project: archivedProject }] });
  });
});

describe('buildProjectIndex', () => {
  it('orders projects newest first', () => {
    const olderProject = buildProject({ createdAt: '2027-01-01T10:00:00.000Z' });
    const newerProject = buildProject({ createdAt: '2027-01-02T10:00:00.000Z' });

    const index = buildProjectIndex(buildRecords({ projects: [olderProject, newerProject] }));

    expect(index.map((entry) => entry.project)).toEqual([newerProject, olderProject]);
  });

  it('omits deleted projects', () => {
    const records = buildRecords({ projects: [buildProject({ deletedAt: DEFAULT_TIMESTAMP })] });

    expect(buildProjectIndex(records)).toEqual([]);
  });

  it('includes a project whose customer has not synced', () => {
    const project = buildProject();

    expect(buildProjectIndex(buildRecords({ projects: [project] }))).toMatchObject([{ project, customer: undefined }]);
  });
});

describe('sortByRecentWork', () => {
  const olderProject = buildProject({ createdAt: '2027-01-01T10:00:00.000Z' });
  const newerProject = buildProject({ createdAt: '2027-01-02T10:00:00.000Z' });
  const index = buildProjectIndex(buildRecords({ projects: [olderProject, newerProject] }));

  it('puts an older project first when it has the latest photo', () => {
    const summaries = new Map([[olderProject.id, { cover: { capturedAt: '2027-01-03T10:00:00.000Z' } }]]);

    expect(sortByRecentWork(index, summaries).map((entry) => entry.project)).toEqual([olderProject, newerProject]);
  });

  it('keeps a newer project first when an old photo is moved into it', () => {
    const summaries = new Map([[newerProject.id, { cover: { capturedAt: '2026-12-01T10:00:00.000Z' } }]]);

    expect(sortByRecentWork(index, summaries).map((entry) => entry.project)).toEqual([newerProject, olderProject]);
  });
});

describe('buildCustomerIndex', () => {
  it('orders customers by name, ignoring case and accents', () => {
    const customers = ['Zed Homes', 'Émile Roux', 'acorn lets'].map((name) => buildCustomer({ name }));

    const index = buildCustomerIndex(buildRecords({ customers }));

    expect(index.map((entry) => entry.customer.name)).toEqual(['acorn lets', 'Émile Roux', 'Zed Homes']);
  });

  it('counts only undeleted projects', () => {
    const customer = buildCustomer();
    const projects = [null, DEFAULT_TIMESTAMP].map((deletedAt) => buildProject({ customerId: customer.id, deletedAt }));

    const [entry] = buildCustomerIndex(buildRecords({ customers: [customer], projects }));

    expect(entry.projectCount).toBe(1);
  });

  it.each(['priya', '0113 496 0123', '01134960123', 'lets@northgate.example', 'hg12ab'])('matches "%s"', (query) => {
    const customer = buildCustomer({ contactName: 'Priya', phone: '0113 496 0123', email: 'lets@northgate.example' });
    const records = buildRecords({ customers: [customer], sites: [buildSite({ customerId: customer.id })] });

    expect(searchEntries(buildCustomerIndex(records), query)).toHaveLength(1);
  });
});
