import { describe, expect, it } from 'vitest';
import { describeTeamSize, getOwnership, listMemberActions } from '../../src/screens/settings/team/teamMembers.js';

function buildMember(id, role, status = 'active') {
  return { id, userId: id, email: `${id}@acme.example`, name: null, role, status };
}

const owner = buildMember('sam', 'owner');
const secondOwner = buildMember('alex', 'owner');
const admin = buildMember('priya', 'admin');
const engineer = buildMember('joe', 'engineer');
const invitedEngineer = buildMember('kim', 'engineer', 'invited');
const removedEngineer = buildMember('lee', 'engineer', 'removed');
const members = [owner, admin, engineer, invitedEngineer, removedEngineer];

describe('listMemberActions', () => {
  it.each([
    ['an owner on an engineer', owner, engineer, ['changeRole', 'remove']],
    ['an owner on an invite', owner, invitedEngineer, ['resend', 'changeRole', 'revoke']],
    ['an owner on a removed member', owner, removedEngineer, ['inviteAgain']],
    ['the last owner on their own row', owner, owner, []],
    ['an admin on an engineer', admin, engineer, ['remove']],
    ['an admin on an owner', admin, secondOwner, []],
  ])('lists the actions of %s', (_title, actor, member, expected) => {
    expect(listMemberActions(actor, member, members)).toEqual(expected);
  });

  it('lets an owner change their own role once there is another owner', () => {
    expect(listMemberActions(owner, owner, [owner, secondOwner])).toEqual(['changeRole']);
  });
});

describe('getOwnership', () => {
  it.each([
    ['soleMember', [owner, invitedEngineer, removedEngineer]],
    ['soleOwner', [owner, engineer]],
    ['shared', [owner, secondOwner]],
  ])('returns %s', (expected, workspaceMembers) => {
    expect(getOwnership(owner, workspaceMembers)).toBe(expected);
  });
});

describe('describeTeamSize', () => {
  it('counts active and invited members, and not removed ones', () => {
    expect(describeTeamSize(members)).toBe('3 members · 1 invited');
  });
});
