// The rules of Project Form: its schema, its initial values and the mutations that save it.
import { allowBlank, customerSchema, idSchema, projectSchema, siteSchema } from '@workmark/domain';
import { z } from 'zod';
import { getNextReference } from '../../../services/store/selectors.js';
import { formatAddress } from '../../../utils/format.js';
import { ADDRESS_FIELDS, getAddressValues } from '../../../utils/formValues.js';
import { getChangedFields } from '../../../utils/getChangedFields.js';
import { searchEntries } from '../../../utils/search.js';
import { listActiveRecords, listCustomerRecords } from '../../../utils/searchIndexes.js';

const MAX_SUGGESTION_COUNT = 3;

// The address fields describe a new site. They are optional as a whole, and unused once a known site is selected.
function clearUnusedAddress(values) {
  return values.siteId || isAddressBlank(values.address) ? { ...values, address: null } : values;
}

function isAddressBlank(address) {
  return ADDRESS_FIELDS.every((field) => address[field].trim() === '');
}

export const projectFormSchema = z.preprocess(
  clearUnusedAddress,
  projectSchema.extend({
    customerId: idSchema.nullable(),
    customerName: customerSchema.shape.name,
    address: siteSchema.nullable(),
    reference: allowBlank(projectSchema.shape.reference),
  }),
);

/** `project` is the project to edit. Without it, `customerId` preselects the customer of a new project. */
export function getProjectFormValues(state, { project, customerId }) {
  const customer = state.customers.get(project?.customerId ?? customerId);
  const address = getAddressValues();
  return {
    title: project?.title ?? '',
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? '',
    siteId: project ? project.siteId : getDefaultSiteId(state.sites, customerId, address),
    address,
    reference: project?.reference ?? getNextReference(state),
    jobDetails: project?.jobDetails ?? '',
    notes: project?.notes ?? '',
  };
}

/** Returns the id of the customer's only site, or null when there is a choice or `address` has been typed in. */
export function getDefaultSiteId(sites, customerId, address) {
  const customerSites = listCustomerRecords(sites, customerId);
  return customerSites.length === 1 && isAddressBlank(address) ? customerSites[0].id : null;
}

/**
 * Returns the reference to save. A blank or unedited one is read from `state`, because a sync may have taken or
 * replaced `initialReference` while the form was open.
 */
export function resolveReference(state, { projectId, reference, initialReference }) {
  if (reference && reference !== initialReference) return reference;
  return state.projects.get(projectId)?.reference ?? getNextReference(state);
}

/** The entries of `customerIndex` that match `typedName`, those with the most projects first. */
export function listCustomerSuggestions(customerIndex, typedName) {
  return [...searchEntries(customerIndex, typedName)]
    .sort((entry, otherEntry) => otherEntry.projectCount - entry.projectCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function findCustomerByName(customers, name) {
  const nameKey = getNameKey(name);
  return listActiveRecords(customers).find((customer) => getNameKey(customer.name) === nameKey);
}

/**
 * Returns the batch that saves the form: any new customer and site, then the project.
 *
 * @param options.values The output of `projectFormSchema`, with the result of `resolveReference`.
 * @param options.initialProject The edited project as the form opened, or undefined for a new one. Only fields that
 *   differ from it are sent, so a colleague's concurrent edit of another field survives.
 * @returns {{ projectId: string, mutations: object[] }}
 */
export function buildProjectMutations(state, { values, initialProject, createUuid }) {
  const { projectFields, parentMutations } = resolveParents(state, values, createUuid);
  const mutation = initialProject
    ? { type: 'project.update', recordId: initialProject.id, fields: getChangedFields(initialProject, projectFields) }
    : { type: 'project.create', recordId: createUuid(), fields: projectFields };
  const hasChanges = Object.keys(mutation.fields).length > 0;
  return { projectId: mutation.recordId, mutations: hasChanges ? [...parentMutations, mutation] : [] };
}

// Turns the typed customer and address into ids, reusing an equal record instead of duplicating it.
function resolveParents(state, values, createUuid) {
  const { customerName, address, ...projectFields } = values;
  const parentMutations = [];

  projectFields.customerId ??= findCustomerByName(state.customers, customerName)?.id;
  if (!projectFields.customerId) {
    projectFields.customerId = createUuid();
    parentMutations.push({
      type: 'customer.create',
      recordId: projectFields.customerId,
      fields: { name: customerName },
    });
  }
  if (!address) return { projectFields, parentMutations };

  const { customerId } = projectFields;
  projectFields.siteId = findSiteByAddress(listCustomerRecords(state.sites, customerId), address)?.id;
  if (!projectFields.siteId) {
    projectFields.siteId = createUuid();
    parentMutations.push({ type: 'site.create', recordId: projectFields.siteId, fields: { ...address, customerId } });
  }
  return { projectFields, parentMutations };
}

function findSiteByAddress(sites, address) {
  const addressKey = getAddressKey(address);
  return sites.find((site) => getAddressKey(site) === addressKey);
}

// Spaces are significant outside the postcode: "Flat 1 14" is not "Flat 11 4".
function getAddressKey(address) {
  return formatAddress({ ...address, postcode: address.postcode?.replace(/ /g, '') }).toLowerCase();
}

// "J. Sample" equals "j sample".
function getNameKey(name) {
  return name.toLowerCase().replace(/[\s.'’]/g, '');
}
