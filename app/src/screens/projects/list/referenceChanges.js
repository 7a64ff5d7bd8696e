// A project's creator is told once, per device, when a sync replaced its duplicate reference.

function getPreferenceKey(project) {
  return `acknowledgedReference:${project.id}`;
}

export function findUnacknowledgedReferenceChange({ projects, actor, preferences }) {
  return [...projects.values()].find(
    (project) =>
      project.previousReference !== null &&
      project.createdBy === actor.userId &&
      !project.deletedAt &&
      preferences[getPreferenceKey(project)] !== project.previousReference,
  );
}

export function acknowledgeReferenceChange(store, project) {
  return store.setPreference(getPreferenceKey(project), project.previousReference);
}
