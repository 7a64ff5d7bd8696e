import { randomUUID } from 'node:crypto';
import { buildCustomer, buildProject, buildSite, DEFAULT_TIMESTAMP } from '@workmark/domain/test/factories.js';
import { describe, expect, it } from 'vitest';
import {
  buildProjectMutations,
  getDefaultSiteId,
  getProjectFormValues,
  listCustomerSuggestions,
  projectFormSchema,
  resolveReference,
} from '../../src/screens/projects/form/projectForm.js';
import { buildCustomerIndex } from '../../src/utils/searchIndexes.js';
import { buildRecords } from '../support/buildRecords.js';

const customer = buildCustomer({ name: 'J. Sample' });
const site = buildSite({ customerId: customer.id });
const project = buildProject({ customerId: customer.id, siteId: site.id, reference: 'P-0001' });
const state = buildRecords({ customers: [customer], sites: [site], projects: [project] });

function buildInput({ address, ...overrides } = {}) {
  const values = getProjectFormValues(state, {});
  return {
    ...values,
    title: 'Loft lights',
    customerName: 'Oakfield House',
    ...overrides,
    address: { ...values.address, ...address },
  };
}

function buildCreateMutations(overrides, records = state) {
  const values = projectFormSchema.parse(buildInput(overrides));
  return buildProjectMutations(records, { values, createUuid: randomUUID }).mutations;
}

function buildUpdateMutations(overrides, records = state) {
  const values = projectFormSchema.parse({ ...getProjectFormValues(state, { project }), ...overrides });
  return buildProjectMutations(records, { values, initialProject: project, createUuid: randomUUID }).mutations;
}

describe('projectFormSchema', () => {
  it.each([
    ['a blank title', { title: ' \n ' }, 'title'],
    ['a title of 121 characters', { title: 'x'.repeat(121) }, 'title'],
    ['a blank customer', { customerName: ' ' }, 'customerName'],
    ['an address without a town', { address: { line1: '2 Grove Road' } }, 'address.town'],
    ['a town without an address', { address: { town: 'Ilkley' } }, 'address.line1'],
    ['a reference of 201 characters', { reference: 'x'.repeat(201) }, 'reference'],
    ['notes of 5,001 characters', { notes: 'x'.repeat(5001) }, 'notes'],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    const { error } = projectFormSchema.safeParse(buildInput(overrides));

    expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
  });

  it('ignores a partial address once a known site is selected', () => {
    const input = buildInput({ customerId: customer.id, siteId: site.id, address: { line1: '2 Gro' } });

    expect(projectFormSchema.parse(input)).toMatchObject({ siteId: site.id, address: null });
  });
});

describe('getDefaultSiteId', () => {
  it("selects the customer's only site", () => {
    expect(getDefaultSiteId(state.sites, customer.id, buildInput().address)).toBe(site.id);
  });

  it('selects neither of two sites', () => {
    const { sites } = buildRecords({ sites: [site, buildSite({ customerId: customer.id })] });

    expect(getDefaultSiteId(sites, customer.id, buildInput().address)).toBeNull();
  });

  it('selects no site in place of a typed address', () => {
    const { address } = buildInput({ address: { line1: '2 Grove Road' } });

    expect(getDefaultSiteId(state.sites, customer.id, address)).toBeNull();
  });
});

describe('buildProjectMutations for a new project', () => {
  it('creates the customer, the site and the project in dependency order', () => {
    const mutations = buildCreateMutations({ address: { line1: '2 Grove Road', town: 'Ilkley' } });

    const [customerId, siteId] = mutations.map(({ recordId }) => recordId);
    expect(mutations).toMatchObject([
      { type: 'customer.create', fields: { name: 'Oakfield House' } },
      { type: 'site.create', fields: { customerId, line1: '2 Grove Road' } },
      { type: 'project.create', fields: { customerId, siteId, title: 'Loft lights' } },
    ]);
  });

  it('creates no site for a blank address', () => {
    expect(buildCreateMutations().map(({ type }) => type)).toEqual(['customer.create', 'project.create']);
  });

  it.each(['J. Sample', ' j sample ', 'J.SAMPLE'])('reuses the existing customer for "%s"', (customerName) => {
    expect(buildCreateMutations({ customerName })).toMatchObject([{ fields: { customerId: customer.id } }]);
  });

  it('does not reuse a deleted customer', () => {
    const records = buildRecords({ customers: [{ ...customer, deletedAt: DEFAULT_TIMESTAMP }] });

    expect(buildCreateMutations({ customerName: customer.name }, records)[0].type).toBe('customer.create');
  });

  it('reuses a site of the customer that has the typed address', () => {
    const address = { line1: '14 mill lane', town: 'harrogate', postcode: 'hg12ab' };

    expect(buildCreateMutations({ customerName: customer.name, address })).toMatchObject([
      { fields: { siteId: site.id } },
    ]);
  });

  it('does not reuse a site whose house number differs only by a space', () => {
    const address = { line1: '1 4 Mill Lane', town: site.town, postcode: site.postcode };

    expect(buildCreateMutations({ customerName: customer.name, address })[0].type).toBe('site.create');
  });

  it('does not reuse the site of another customer', () => {
    const address = { line1: site.line1, town: site.town, postcode: site.postcode };

    expect(buildCreateMutations({ address })[1].type).toBe('site.create');
  });
});

describe('buildProjectMutations for an existing project', () => {
  it('returns no mutation when nothing changed', () => {
    expect(buildUpdateMutations()).toEqual([]);
  });

  it('omits a field that a sync changed while the form was open', () => {
    const records = { ...state, projects: new Map([[project.id, { ...project, notes: 'Key under the mat' }]]) };

    expect(buildUpdateMutations({ title: 'Full rewire' }, records)).toEqual([
      { type: 'project.update', recordId: project.id, fields: { title: 'Full rewire' } },
    ]);
  });
});

describe('resolveReference', () => {
  it.each([
    ['keeps a typed reference', { reference: 'WO-77', initialReference: 'P-0002' }, 'WO-77'],
    ['replaces a blank reference with the next one', { reference: null, initialReference: 'P-0002' }, 'P-0002'],
    ['replaces a suggestion that a sync has taken', { reference: 'P-0001', initialReference: 'P-0001' }, 'P-0002'],
    ['keeps the reference of an edited project when blank', { projectId: project.id, reference: null }, 'P-0001'],
  ])('%s', (_description, options, expectedReference) => {
    expect(resolveReference(state, options)).toBe(expectedReference);
  });
});

describe('listCustomerSuggestions', () => {
  const otherCustomers = ['Acorn Lets', 'Birch Lets', 'Cedar Lets'].map((name) => buildCustomer({ name }));
  const customerIndex = buildCustomerIndex(
    buildRecords({ customers: [customer, ...otherCustomers], projects: [project] }),
  );
  const listNames = (typedName) =>
    listCustomerSuggestions(customerIndex, typedName).map((entry) => entry.customer.name);

  it('suggests three customers for a blank name, by project count', () => {
    expect(listNames('')).toEqual(['J. Sample', 'Acorn Lets', 'Birch Lets']);
  });

  it('suggests only the customers that match the typed name', () => {
    expect(listNames('ced')).toEqual(['Cedar Lets']);
  });
});
