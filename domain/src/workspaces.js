const DEFAULT_ACCENT_COLOUR = '#F2C31B';

export function createWorkspaceRecord({ id, name, createdAt }) {
  return {
    id,
    name,
    logoKey: null,
    accentColour: DEFAULT_ACCENT_COLOUR,
    address: null,
    phone: null,
    email: null,
    website: null,
    regNumber: null,
    footer: null,
    nextRef: 1,
    createdAt,
    updatedAt: createdAt,
    fieldUpdatedAt: {},
  };
}
