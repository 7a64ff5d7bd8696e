// Field schemas shared by forms, mutations and routes. Each one normalises typed input, then validates it.
// They set no messages: the app words an issue from its `code`, `format`, `minimum` and `maximum`.
import { z } from 'zod';
import { LIMITS } from '../limits.js';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
// PostgreSQL stores neither NUL nor lone surrogates. With the `u` flag the surrogate range matches only lone ones.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE_PATTERN = /[\0-\x08\x0E-\x1F\x7F\u200B\uFEFF\u202A-\u202E\uD800-\uDFFF]/gu;

const EMAIL_PATTERN = /^[^\s@<>(),;:"[\]\\]+@([^\s@<>(),;:"[\]\\./]+\.)+[^\s@<>(),;:"[\]\\./]{2,}$/;
const PHONE_PATTERN = /(\d\D{0,3}){5}/;
const WEBSITE_PATTERN = /^(https?:\/\/)?([^\s./:@]+\.)+[^\s./:@]{2,}(:\d+)?(\/\S*)?$/i;
const COLOUR_PATTERN = /^#[0-9A-F]{6}$/;

function normaliseText(text) {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(UNPRINTABLE_PATTERN, '').normalize('NFC').trim();
}

function normaliseLine(text) {
  return normaliseText(text).replace(/\s+/g, ' ');
}

function normaliseColour(text) {
  const digits = normaliseLine(text).replace(/^#/, '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function createLineSchema(maxLength = LIMITS.lineLength) {
  return z.string().overwrite(normaliseLine).max(maxLength, { abort: true });
}

export function createTextSchema(maxLength = LIMITS.longTextLength) {
  return z.string().overwrite(normaliseText).max(maxLength);
}

/** Accepts null and blank text as null, and validates other text with `schema`. */
export function allowBlank(schema) {
  const convertBlankToNull = (value) => (typeof value === 'string' && normaliseText(value) === '' ? null : value);
  return z.preprocess(convertBlankToNull, schema.nullable()).optional();
}

export const idSchema = z.guid().toLowerCase();
export const sha256Schema = z.hash('sha256').toLowerCase();

/** Any ISO 8601 time from 1970 to 9999, normalised to UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()))
  .regex(/^(19[7-9]\d|[2-9]\d{3})-/);

export const requiredLineSchema = createLineSchema().min(1);
export const optionalLineSchema = allowBlank(createLineSchema());
export const optionalTextSchema = allowBlank(createTextSchema());
export const titleSchema = createLineSchema(LIMITS.titleLength).min(1);

export const emailSchema = requiredLineSchema.toLowerCase().check(z.stringFormat('email', EMAIL_PATTERN));
export const phoneSchema = createLineSchema().check(z.stringFormat('phone', PHONE_PATTERN));
export const websiteSchema = createLineSchema().check(z.stringFormat('website', WEBSITE_PATTERN));
export const colourSchema = z.string().overwrite(normaliseColour).check(z.stringFormat('colour', COLOUR_PATTERN));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => normaliseLine(text).replace(/[ -]/g, ''))
  .check(z.stringFormat('signInCode', /^\d{6}$/));
