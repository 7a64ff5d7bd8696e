import { brandingSchema, emailSchema, REJECTION_CODES, workspaceNameSchema } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { describePendingWork } from '../../src/i18n/describePendingWork.js';
import { getErrorCodeMessage, getErrorMessage } from '../../src/i18n/getErrorMessage.js';
import { getIssueMessage } from '../../src/i18n/getIssueMessage.js';

describe('getErrorMessage', () => {
  it.each(Object.values(REJECTION_CODES))('has a text of its own for %s', (code) => {
    expect(getErrorCodeMessage(code)).not.toBe(getErrorCodeMessage('unknown'));
  });

  it('hides the developer message of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('photo is undefined'))).toBe('That didn’t work. Please try again.');
  });
});

describe('getIssueMessage', () => {
  it.each([
    ['Fill this in to continue', emailSchema, '  '],
    ['Enter a full address, like office@acme.co.uk', emailSchema, 'office@acme'],
    ['Use at least 2 characters', workspaceNameSchema, { name: 'A' }],
    ['Use 80 characters or fewer', workspaceNameSchema, { name: 'A'.repeat(81) }],
    ['Enter a colour code, like #14508C', brandingSchema, { accentColour: 'navy' }],
    ['Enter a phone number, like 0113 496 0123', brandingSchema, { accentColour: 'fc0', phone: 'none' }],
    ['Enter a web address, like acme.co.uk', brandingSchema, { accentColour: 'fc0', website: 'acme' }],
  ])('returns "%s"', (expected, schema, input) => {
    const { error } = schema.safeParse(input, { error: getIssueMessage });

    expect(error.issues[0].message).toBe(expected);
  });
});

describe('describePendingWork', () => {
  it.each([
    [{ photoCount: 0, changeCount: 0 }, null],
    [{ photoCount: 1, changeCount: 0 }, '1 photo'],
    [{ photoCount: 3, fileCount: 4, changeCount: 1, rejectedCount: 1 }, '3 photos, 1 file and 2 changes'],
  ])('describes %o as %s', (pendingWork, expected) => {
    expect(describePendingWork(pendingWork)).toBe(expected);
  });
});
