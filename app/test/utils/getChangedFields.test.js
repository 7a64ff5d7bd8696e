import { expect, it } from 'vitest';
import { getChangedFields } from '../../src/utils/getChangedFields.js';

it('returns only the edited and cleared fields', () => {
  const record = { name: 'Acme', phone: '0113 496 0123', footer: 'Old' };

  const changedFields = getChangedFields(record, { name: 'Acme', phone: null, footer: 'New' });

  expect(changedFields).toEqual({ phone: null, footer: 'New' });
});

it('treats a missing field and null as equal', () => {
  expect(getChangedFields({}, { phone: null })).toEqual({});
});
