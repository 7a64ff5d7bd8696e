export const sync = {
  status: {
    label: 'Uploads: {{status}}',
    failed: '{{count}} not sent',
    offline: 'Offline',
    offlineWithFiles: 'Offline · {{count}}',
    error: 'Can’t sync',
    uploading: 'Uploading {{count}}',
    syncing: 'Syncing',
    synced: 'Up to date',
  },
  firstSync: {
    title: 'Loading your work',
    progress: '{{receivedCount}} of {{totalCount}} items',
    failedTitle: 'Your work hasn’t loaded',
    failedMessage: 'It will load as soon as we can reach the server. You can still add new work now.',
  },
};
