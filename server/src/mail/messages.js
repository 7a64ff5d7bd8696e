import { getDisplayName, LIMITS } from '@workmark/domain';
import { renderMail } from './renderMail.js';

const ROLE_DESCRIPTIONS = {
  owner: 'As an owner you can run the team, set the branding and work on every job.',
  admin: 'As an admin you can invite colleagues, set the branding and work on every job.',
  office: 'As office staff you can manage customers and jobs, check photos from site and send reports.',
  engineer: 'As an engineer you can take photos straight into the right job, even with no signal.',
};

export function buildSignInMessage({ email, code, lifetimeMinutes }) {
  return {
    to: email,
    subject: `${code} is your Workmark sign-in code`,
    ...renderMail({
      heading: 'Your sign-in code',
      introduction: 'Enter this code in the Workmark app to sign in.',
      code,
      note: `It works once, for the next ${lifetimeMinutes} minutes. Don’t share it with anyone.`,
      footer: 'Didn’t ask for a code? You can ignore this message. Nobody can sign in without it.',
    }),
  };
}

export function buildInviteMessage({ email, role, inviter, workspaceName }) {
  // Names are self-declared, so the inviter's verified address is always shown.
  const inviterLabel = inviter.name ? `${inviter.name} (${inviter.email})` : inviter.email;
  return {
    to: email,
    subject: `${getDisplayName(inviter)} invited you to join ${workspaceName} on Workmark`,
    ...renderMail({
      heading: `Join ${workspaceName} on Workmark`,
      introduction: `${inviterLabel} has invited you to Workmark, where ${workspaceName} keeps its site photos and reports. ${ROLE_DESCRIPTIONS[role]}`,
      steps: [
        'Install the Workmark app on your phone or tablet.',
        `Sign in with ${email}.`,
        'Enter the code we send you. There’s no password.',
      ],
      note: `This invite lasts ${LIMITS.inviteLifetimeDays} days. Already use Workmark with another company? Accept the invite in Settings.`,
      footer: 'Not expecting this? You can ignore this message and the invite will expire.',
    }),
  };
}
