// Creates records and files through the API, with a client from testClient.js.
import { randomBytes, randomUUID } from 'node:crypto';
import { buildCapture, buildMutation, buildReportFields } from '@workmark/domain/test/factories.js';
import sharp from 'sharp';
import { computeSha256 } from '../../src/computeSha256.js';

/** A sharp pipeline of random pixels, so that every encoded image has its own hash. */
export function createNoiseImage({ width = 32, height = 24 } = {}) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

/** Pushes one mutation that must be applied, and returns its `recordId`. */
export async function commitMutation(client, type, overrides) {
  const mutation = buildMutation(type, overrides);
  const [result] = await client.pushMutations(mutation);
  if (result.status !== 'applied') throw new Error(`${type} was rejected: ${result.message}`);
  return mutation.recordId;
}

export function buildCustomerMutation(fields) {
  return buildMutation('customer.create', { fields: { name: 'J. Sample', ...fields } });
}

export function createCustomer(client, fields) {
  return commitMutation(client, 'customer.create', buildCustomerMutation(fields));
}

export async function createProject(client, fields) {
  const customerId = fields?.customerId ?? (await createCustomer(client));
  return commitMutation(client, 'project.create', { fields: { title: 'Kitchen rewire', customerId, ...fields } });
}

/** Returns `{ id, capture, bytes }` of a photo in a new project. The server does not know the photo yet. */
export async function preparePhoto(client, fileBytes) {
  const bytes = fileBytes ?? (await createNoiseImage().jpeg().toBuffer());
  const capture = buildCapture({ projectId: await createProject(client), sha256: computeSha256(bytes) });
  return { id: capture.id, capture, bytes };
}

export function buildPhotoForm({ capture, bytes }, partNames = ['metadata', 'file']) {
  const parts = { metadata: JSON.stringify(capture), file: new Blob([bytes], { type: 'image/jpeg' }) };
  const form = new FormData();
  for (const name of partNames) form.append(name, parts[name]);
  return form;
}

export function uploadPhoto(client, photo) {
  return client.request('POST', '/photos', buildPhotoForm(photo));
}

/** A photo whose record is pushed and whose file is not uploaded. */
export async function createPendingPhoto(client, fileBytes) {
  const photo = await preparePhoto(client, fileBytes);
  await commitMutation(client, 'photo.create', { recordId: photo.id, fields: { capture: photo.capture } });
  return photo;
}

export async function createUploadedPhoto(client, fileBytes) {
  const photo = await createPendingPhoto(client, fileBytes);
  await client.requestBody('POST', '/photos', buildPhotoForm(photo));
  return photo;
}

/** Returns `{ id, bytes, pdfPath }` of a report whose record is pushed and whose PDF is not uploaded. */
export async function createPendingReport(client, fields) {
  const bytes = Buffer.from(`%PDF-1.7\n% ${randomUUID()}\n%%EOF\n`);
  const projectId = fields?.projectId ?? (await createProject(client));
  const id = await commitMutation(client, 'report.create', {
    fields: buildReportFields({ projectId, pdfSha256: computeSha256(bytes), ...fields }),
  });
  return { id, bytes, pdfPath: `/reports/${id}/pdf` };
}

export async function createUploadedReport(client, fields) {
  const report = await createPendingReport(client, fields);
  await client.requestBody('PUT', report.pdfPath, report.bytes);
  return report;
}

export async function createUploadedLogo(client) {
  const logo = { id: randomUUID(), bytes: await createNoiseImage().png().toBuffer() };
  await client.requestBody('PUT', `/logos/${logo.id}`, logo.bytes);
  return logo;
}
