export const settings = {
  title: 'Settings',
  yourRole: 'Your role: {{role}}',
  version: 'Workmark {{version}}',
  sections: { company: 'Company', device: 'This device', account: 'Account' },
  profile: {
    title: 'Your name',
    add: 'Add your name',
    editHint: 'Changes your name',
    hint: 'Shown on your photos and reports. Without it, we show your e-mail.',
    saved: 'Name saved',
  },
  companyName: {
    title: 'Company name',
    hint: 'Shown to your team and on new reports. Reports already made keep the old name.',
    saved: 'Company name saved',
  },
  brandingHint: 'Logo and details on your reports',
  switchCompany: { title: 'Switch company', hint: 'You’re in {{count}} companies' },
  invite: {
    role: 'Invited you as {{role}}',
    accept: 'Join',
    acceptLabel: 'Join {{company}}',
    accepted: 'You’ve joined {{company}}',
    decline: 'Decline',
    declineLabel: 'Decline {{company}}',
    declineTitle: 'Decline this invite?',
    declineMessage: 'To join {{company}} later, you’d need a new invite.',
    declineConfirm: 'Decline invite',
  },
  retainedWork: 'Not uploaded to {{company}}: {{work}}. Safe on this device until you’re invited back.',
  appearance: { title: 'Appearance', system: 'Same as device', light: 'Light', dark: 'Dark' },
  storage: {
    title: 'Storage',
    hint: 'Photos and reports on this device',
    used: '{{size}} used',
    free: '{{size}} free on this device',
    freeable: 'Already on the server',
    pending: 'Not uploaded yet',
    other: 'Logo and other files',
    explanation:
      'Freeing up space only removes files the server has confirmed. They download again when you need them.',
    freeUp: 'Free up space',
    confirmTitle: 'Free up {{size}}?',
    confirmMessage:
      'You’ll need a connection to open those photos and reports again. Anything not yet uploaded stays on this device.',
    confirm: 'Free up',
    freed: '{{size}} freed',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything has been uploaded. Your projects and photos will be cleared from this device until you sign in again.',
    pendingMessage:
      'Not uploaded yet: {{work}}. This work stays safe on this device and will upload when you sign in again as {{email}}.',
  },
  leave: {
    label: 'Leave company',
    title: 'Leave {{company}}?',
    message:
      'You’ll lose access to its projects, and need a new invite to come back. Your photos stay with the company.',
    pendingMessage:
      'You’ll lose access to its projects. Not uploaded yet: {{work}}. This work stays on this device, and only uploads if you’re invited back.',
    confirm: 'Leave',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message: 'Your account, {{email}}, will be deleted and signed out on every device.',
    recordsKept: 'A company that has other members keeps its projects, photos and reports, with your name on them.',
    soleMemberTitle: '{{company}} will be deleted too',
    soleMemberMessage: 'You’re its only member, so all its projects, photos and reports will be deleted for good.',
    otherCompanies:
      'Any other company where you’re the only member is deleted too, with all its photos. Type its name to confirm.',
    companyName: 'Company name',
    typeName: 'Type “{{company}}” to confirm',
    soleOwnerTitle: 'Hand over first',
    soleOwnerMessage: 'You’re the only owner of {{company}}. Make someone else an owner, then come back.',
    openTeam: 'Open Team',
    pendingWork: 'Not uploaded yet: {{work}}. This work won’t upload once your account is deleted.',
    submit: 'Delete my account',
    deleted: 'Account deleted',
  },
  restricted: {
    title: 'Only for owners and admins',
    message: 'Your role has changed. Ask an owner if you need this.',
  },
};
