export const settings = {
  title: 'Settings',
  yourRole: 'Your role: {{role}}',
  version: 'Workmark {{version}}',
  sections: { company: 'Company', device: 'This device', account: 'Account' },
  profile: {
    title: 'Your name',
    add: 'Add your name',
    editHint: 'Changes your name',
    headline: 'Put your name to your work',
    hint: 'Shown on your photos and reports. Without it, we show your e-mail.',
    saved: 'Name saved',
  },
  companyName: {
    title: 'Company name',
    headline: 'The name customers know',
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
  retainedWork: {
    title: 'Not uploaded to {{company}}',
    message: 'Safe on this device: {{work}}. This work will upload if you’re invited back.',
    summary: '{{work}} not uploaded',
    dismissed: 'Still here, under “This device”',
  },
  appearance: {
    title: 'Appearance',
    system: 'Same as device',
    light: 'Light',
    dark: 'Dark',
    descriptions: {
      system: 'Follows your device’s setting',
      light: 'Easiest to read in sunlight',
      dark: 'Less glare in lofts and cellars',
    },
  },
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
    loadFailed: 'We couldn’t work out how much space your photos and reports take up.',
    freeUp: 'Free up space',
    nothingToFree: 'Nothing to free up',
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
    overlongCaptionMessage_one:
      '1 caption is too long to upload. It stays on this device, for you to shorten when you sign in again. Everything else has been uploaded and will be cleared from this device.',
    overlongCaptionMessage_other:
      '{{count}} captions are too long to upload. They stay on this device, for you to shorten when you sign in again. Everything else has been uploaded and will be cleared from this device.',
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
