import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  annotationSchema,
  brandingSchema,
  captureSchema,
  parseMutation,
  projectSchema,
  sanitiseBaseName,
  signInCodeSchema,
  timestampSchema,
  workspaceNameSchema,
} from '../src/index.js';
import { buildCapture, buildMutation } from './factories.js';

describe('brandingSchema', () => {
  it.each([
    ['accentColour', 'f2c31b', '#F2C31B'],
    ['accentColour', ' #fc0 ', '#FFCC00'],
    ['email', ' Office@Acme.co.uk\u200B', 'office@acme.co.uk'],
    ['email', "sam.o'neil+jobs@acme.co.uk", "sam.o'neil+jobs@acme.co.uk"],
    ['website', 'acme.co.uk', 'acme.co.uk'],
    ['website', 'https://www.acme.co.uk/contact', 'https://www.acme.co.uk/contact'],
    ['phone', '\u202A+44 (0)113\u00A0496-0123\u202C', '+44 (0)113 496-0123'],
    ['address', 'Unit 4\r\nLeeds ', 'Unit 4\nLeeds'],
    ['footer', 'All work\n guaranteed', 'All work guaranteed'],
    ['footer', 'Safe\0\uD800 🔧', 'Safe 🔧'],
    ['regNumber', '   ', null],
  ])('normalises %s %j', (field, input, expected) => {
    expect(brandingSchema.shape[field].parse(input)).toBe(expected);
  });

  it.each([
    ['accentColour', 'yellow', 'colour'],
    ['email', 'office@acme', 'email'],
    ['email', 'one@acme.co.uk, two@acme.co.uk', 'email'],
    ['website', 'acme', 'website'],
    ['phone', 'call us', 'phone'],
  ])('refuses %s %j', (field, input, expectedFormat) => {
    expect(brandingSchema.shape[field].safeParse(input).error.issues).toMatchObject([{ format: expectedFormat }]);
  });
});

describe.each([
  ['company name', workspaceNameSchema.shape.name, 80],
  ['project title', projectSchema.shape.title, 120],
  ['footer', brandingSchema.shape.footer, 300],
  ['caption', annotationSchema.shape.caption, 500],
  ['notes', projectSchema.shape.notes, 5000],
])('length limit of the %s', (_field, schema, maxLength) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(schema.safeParse('x'.repeat(maxLength)).success).toBe(true);
  });

  it('refuses one more character', () => {
    expect(schema.safeParse('x'.repeat(maxLength + 1)).error.issues).toMatchObject([{ maximum: maxLength }]);
  });
});

describe('signInCodeSchema', () => {
  it('accepts a code pasted with spaces', () => {
    expect(signInCodeSchema.parse(' 123 456\n')).toBe('123456');
  });
});

describe('timestampSchema', () => {
  it('normalises an offset to UTC', () => {
    expect(timestampSchema.parse('2027-06-01T10:00:00+01:00')).toBe('2027-06-01T09:00:00.000Z');
  });
});

describe('captureSchema', () => {
  it.each([
    ['a located capture without coordinates', { lat: null }],
    ['an import with a location', { source: 'import' }],
    ['more than 110 megapixels', { widthPx: 12_000, heightPx: 10_000 }],
  ])('refuses %s', (_description, overrides) => {
    expect(captureSchema.safeParse(buildCapture(overrides)).success).toBe(false);
  });
});

describe('parseMutation', () => {
  it.each([
    ['annotation.update', { deletedAt: null }],
    ['annotation.update', { capturedAt: '2027-01-01T10:00:00.000Z' }],
    ['annotation.update', { projectId: randomUUID() }],
    ['project.update', { createdBy: randomUUID() }],
    ['project.update', { status: 'reported' }],
    ['workspace.update', { nextRef: 1 }],
    ['project.create', { title: 'No customer' }],
    ['project.rename', {}],
  ])('rejects %s with fields %j', (type, fields) => {
    expect(() => parseMutation(buildMutation(type, { fields }))).toThrow(
      expect.objectContaining({ code: 'invalid_mutation' }),
    );
  });

  it('adds no field to an update', () => {
    const mutation = parseMutation(buildMutation('customer.update', { fields: { phone: '' } }));

    expect(mutation.fields).toStrictEqual({ phone: null });
  });
});

describe('sanitiseBaseName', () => {
  it.each([
    ['P-0042 Flat 2/3: "rewire"', 'P-0042 Flat 2 3 rewire'],
    ['../../etc', 'etc'],
    ['...', 'Untitled'],
    ['電'.repeat(120), '電'.repeat(66)],
  ])('converts %j', (text, expected) => {
    expect(sanitiseBaseName(text)).toBe(expected);
  });
});
