import { MutationRejectedError, REJECTION_CODES } from '../errors.js';
import { mergeFields } from '../mergeFields.js';
import { canDeletePhoto, canMovePhoto } from '../permissions.js';
import { createPhotoRecord, isPhotoDeleted, isPhotoPurged } from '../photos.js';
import { requirePermission, requireRecord } from './preconditions.js';
import { restoreProject } from './projectMutations.js';

// The record exists already when its file was uploaded first. The mutation then sets only the annotation.
export async function createPhoto(mutation, context) {
  const { capture, annotation } = mutation.fields;
  const existingPhoto = await context.records.getRecord('photo', mutation.recordId);
  if (existingPhoto && existingPhoto.capture.sha256 !== capture.sha256) {
    throw new MutationRejectedError(
      REJECTION_CODES.recordExists,
      `photo ${mutation.recordId} exists with sha256 ${existingPhoto.capture.sha256}, received ${capture.sha256}`,
    );
  }
  const photo =
    existingPhoto ?? createPhotoRecord({ ...capture, id: mutation.recordId, capturedBy: context.actor.userId });
  return buildPhotoChanges(mergeAnnotation(photo, annotation, mutation, context), context);
}

export async function updateAnnotation(mutation, context) {
  const photo = await requireRecord(context.records, 'photo', mutation.recordId);
  return [{ type: 'photo', record: mergeAnnotation(photo, mutation.fields, mutation, context) }];
}

export async function movePhoto(mutation, context) {
  const photo = await requireRecord(context.records, 'photo', mutation.recordId);
  requirePermission(canMovePhoto(context.actor, photo), mutation, context.actor);
  await requireRecord(context.records, 'project', mutation.fields.projectId);
  return buildPhotoChanges(mergeAnnotation(photo, mutation.fields, mutation, context), context);
}

export async function deletePhoto(mutation, context) {
  const photo = await requireRecord(context.records, 'photo', mutation.recordId);
  requirePermission(canDeletePhoto(context.actor, photo), mutation, context.actor);
  // The retention period counts from receipt, so time spent offline does not shorten it.
  const deletedAt = photo.annotation.deletedAt ?? context.receivedAt;
  return [{ type: 'photo', record: mergeAnnotation(photo, { deletedAt }, mutation, context) }];
}

export async function restorePhoto(mutation, context) {
  const photo = await requireRecord(context.records, 'photo', mutation.recordId);
  requirePermission(canDeletePhoto(context.actor, photo), mutation, context.actor);
  if (isPhotoPurged(photo)) {
    throw new MutationRejectedError(
      REJECTION_CODES.photoPurged,
      `photo ${photo.id} was purged at ${photo.remoteFile.purgedAt}`,
    );
  }
  return buildPhotoChanges(mergeAnnotation(photo, { deletedAt: null }, mutation, context), context);
}

function mergeAnnotation(photo, fields, { updatedAt }, { actor }) {
  const annotation = mergeFields(photo.annotation, { fields, updatedAt });
  if (annotation.updatedAt === updatedAt) annotation.updatedBy = actor.userId;
  return { ...photo, annotation };
}

async function buildPhotoChanges(photo, context) {
  const projectChanges = isPhotoDeleted(photo) ? [] : await restoreProject(photo.annotation.projectId, context);
  return [...projectChanges, { type: 'photo', record: photo }];
}
