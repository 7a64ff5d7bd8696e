import { describe, expect, it } from 'vitest';
import * as domain from '../src/index.js';
import { buildMember, buildPhoto } from './factories.js';

const USER_ID = 'user-1';
const ownPhoto = buildPhoto({ capture: { capturedBy: USER_ID } });
const colleaguePhoto = buildPhoto();

describe('permission table', () => {
  it.each([
    ['delete customers and projects', domain.canDeleteRecords, undefined, ['owner', 'admin', 'office']],
    ['delete an own photo', domain.canDeletePhoto, ownPhoto, domain.ROLES],
    ["delete a colleague's photo", domain.canDeletePhoto, colleaguePhoto, ['owner', 'admin']],
    ['move an own photo', domain.canMovePhoto, ownPhoto, domain.ROLES],
    ["move a colleague's photo", domain.canMovePhoto, colleaguePhoto, ['owner', 'admin', 'office']],
    ['edit branding', domain.canEditWorkspace, undefined, ['owner', 'admin']],
    ['open Team', domain.canOpenTeam, undefined, ['owner', 'admin']],
    ['manage engineers', domain.canManageRole, 'engineer', ['owner', 'admin']],
    ['manage admins', domain.canManageRole, 'admin', ['owner']],
    ['change roles', domain.canChangeRoles, undefined, ['owner']],
    ['export evidence', domain.canExportEvidence, undefined, ['owner', 'admin', 'office']],
  ])('grants the right to %s', (_action, isPermitted, subject, expectedRoles) => {
    const permittedRoles = domain.ROLES.filter((role) => isPermitted({ userId: USER_ID, role }, subject));

    expect(permittedRoles).toEqual(expectedRoles);
  });
});

describe('isInviteExpired', () => {
  it.each([
    ['2027-01-15T09:59:59Z', false],
    ['2027-01-15T10:00:00Z', true],
  ])('at %s returns %s', (now, expected) => {
    const invite = buildMember({ status: 'invited', invitedAt: '2027-01-08T10:00:00Z' });

    expect(domain.isInviteExpired(invite, Date.parse(now))).toBe(expected);
  });
});

describe('isLastOwner', () => {
  it('does not count an invited owner', () => {
    const owner = buildMember();

    expect(domain.isLastOwner(owner, [owner, buildMember({ status: 'invited' })])).toBe(true);
  });
});
