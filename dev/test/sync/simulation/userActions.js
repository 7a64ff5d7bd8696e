// What a simulated user does. Each action receives `{ device, pick, history }`: `pick(items)` chooses by the step's
// random numbers, and `history` collects what the final state is checked against.
import { randomUUID } from 'node:crypto';
import { importPhotos } from '@workmark/app/src/services/photos/importPhotos.js';
import { STAGES } from '@workmark/domain';
import { takeUnsavedPicture } from '../../support/deviceActions.js';
import { commitReport } from '../support/commitReport.js';

const ARROW = {
  type: 'arrow',
  colour: '#E5484D',
  points: [
    [100, 100],
    [500, 400],
  ],
};

function pickRecord({ device, pick }, collectionName) {
  return pick([...device.getState()[collectionName].values()].filter((record) => !record.deletedAt));
}

const pickProjectId = (context) => pickRecord(context, 'projects').id;

/** Opens a project that has had photos, and resolves to them, deleted ones included. */
async function openProject({ device, pick }) {
  const projectId = pick([...device.getState().summaries.keys()]);
  await device.getServices().store.loadProjectPhotos(projectId);
  return [...device.getState().photosByProject.get(projectId).values()];
}

async function editPhoto(context, type, fields) {
  await context.device.commit(type, context.pick(await openProject(context)).id, fields);
}

/** Writes a unique value, so that the value it replaces can never be the final one. */
async function replaceText({ device, history }, { type, recordId, field, previousValue }) {
  await device.commit(type, recordId, { [field]: randomUUID() });
  history.replacedValues.push({ recordId, field, value: previousValue });
}

function createTextEdit(type, collectionName, field) {
  return (context) => {
    const record = pickRecord(context, collectionName);
    return replaceText(context, { type, recordId: record.id, field, previousValue: record[field] });
  };
}

function createDeletion(type, collectionName) {
  return (context) => context.device.commit(type, pickRecord(context, collectionName).id);
}

function updateProject(context, fields) {
  return context.device.commit('project.update', pickProjectId(context), fields);
}

/** An action whose name is a mutation type commits that mutation. */
export const USER_ACTIONS = {
  'workspace.update': ({ device }) => device.getServices().logos.saveBranding({ footer: randomUUID() }),
  'customer.create': ({ device }) => device.createCustomer(),
  'customer.update': createTextEdit('customer.update', 'customers', 'name'),
  'customer.delete': createDeletion('customer.delete', 'customers'),
  'site.update': createTextEdit('site.update', 'sites', 'line1'),
  'site.delete': createDeletion('site.delete', 'sites'),
  'project.create': (context) => context.device.createProject({ customerId: pickRecord(context, 'customers').id }),
  'project.update': createTextEdit('project.update', 'projects', 'title'),
  'project.delete': createDeletion('project.delete', 'projects'),
  'photo.move': (context) => editPhoto(context, 'photo.move', { projectId: pickProjectId(context) }),
  'photo.delete': (context) => editPhoto(context, 'photo.delete'),
  'photo.restore': (context) => editPhoto(context, 'photo.restore'),
  'report.create': (context) => commitReport(context.device, pickProjectId(context)),

  'site.create'(context) {
    const fields = { customerId: pickRecord(context, 'customers').id, line1: '14 Mill Lane', town: 'Harrogate' };
    return context.device.commit('site.create', randomUUID(), fields);
  },

  async 'photo.create'(context) {
    const { sha256, saveCapture } = await takeUnsavedPicture(context.device, pickProjectId(context));
    await saveCapture();
    context.history.savedHashes.push(sha256);
  },

  async 'annotation.update'(context) {
    const { id, annotation } = context.pick(await openProject(context));
    const edit = { type: 'annotation.update', recordId: id, field: 'caption', previousValue: annotation.caption };
    await replaceText(context, edit);
  },

  setReference: (context) => updateProject(context, { reference: context.pick(['MILL', 'mill', 'P-0001', 'P-0003']) }),
  setArchived: (context) => updateProject(context, { archivedAt: context.pick([null, '2027-01-08T10:00:00.000Z']) }),
  setCustomer: (context) => updateProject(context, { customerId: pickRecord(context, 'customers').id }),
  setSite: (context) => updateProject(context, { siteId: pickRecord(context, 'sites').id }),
  setStage: (context) => editPhoto(context, 'annotation.update', { stage: context.pick(STAGES) }),
  setMarkup: (context) => editPhoto(context, 'annotation.update', { markup: context.pick([[ARROW], null]) }),
  freeUpSpace: ({ device }) => device.getServices().storage.freeUpSpace(),

  async setPair(context) {
    const photoIds = (await openProject(context)).map((photo) => photo.id);
    const photoId = context.pick(photoIds);
    const beforePhotoId = context.pick([null, ...photoIds.filter((id) => id !== photoId)]);
    await context.device.commit('annotation.update', photoId, { beforePhotoId });
  },

  async editAllPhotos(context) {
    const fields = context.pick([{ stage: 'after' }, { includeInReport: false }]);
    const edits = (await openProject(context)).map(({ id }) => ({ type: 'annotation.update', recordId: id, fields }));
    await context.device.getServices().store.commit(edits);
  },

  async importPhoto(context) {
    const { device, history } = context;
    const projectId = pickProjectId(context);
    const { uri, sha256 } = await takeUnsavedPicture(device, projectId);
    const services = { ...device.getServices(), platform: device.getPlatform() };
    const { photoIds } = await importPhotos(services, {
      projectId,
      images: [{ uri, fileName: null }],
      onProgress() {},
    });
    if (photoIds.length > 0) history.savedHashes.push(sha256);
  },

  async setLogo({ device }) {
    const { logos } = device.getServices();
    const { uri } = await device.controls.takePicture();
    await logos.saveBranding({}, await logos.prepareLogo(uri));
  },

  retryRejected({ device }) {
    return device.getServices().store.retryRejected(device.getState().outbox.map(({ id }) => id));
  },
};
