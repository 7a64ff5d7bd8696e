// The permission table. The server enforces it and the screens reflect it.
// `actor` is `{ userId, role }` of an active member.

export const ROLES = Object.freeze(['owner', 'admin', 'office', 'engineer']);

function isAdministrator(actor) {
  return actor.role === 'owner' || actor.role === 'admin';
}

export function canEditWorkspace(actor) {
  return isAdministrator(actor);
}

export function canOpenTeam(actor) {
  return isAdministrator(actor);
}

export function canChangeRoles(actor) {
  return actor.role === 'owner';
}

/** Whether `actor` may invite or remove a member who has `role`. */
export function canManageRole(actor, role) {
  if (actor.role === 'owner') return true;
  return actor.role === 'admin' && !isAdministrator({ role });
}

/** Covers customers, sites and projects. */
export function canDeleteRecords(actor) {
  return actor.role !== 'engineer';
}

/** Covers restoring too. */
export function canDeletePhoto(actor, photo) {
  return isAdministrator(actor) || photo.capture.capturedBy === actor.userId;
}

export function canMovePhoto(actor, photo) {
  return actor.role !== 'engineer' || photo.capture.capturedBy === actor.userId;
}

export function canExportEvidence(actor) {
  return actor.role !== 'engineer';
}
