export const pdf = {
  photoReport: 'Photo report',
  registration: 'Reg. {{regNumber}}',
  customer: 'Customer',
  site: 'Site',
  reference: 'Reference',
  preparedBy: 'Prepared by',
  unknownUser: 'Team member',
  sections: { summary: 'Summary', jobDetails: 'Job details', signOff: 'Customer sign-off' },
  continued: '{{heading}} (continued)',
  headings: { text: 'About this job', photos: 'Photos', pairs: 'Before and after', evidence: 'Evidence record' },
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',

  signedAt: 'Signed {{time}}',
  signOffScope: 'Signed for the work recorded in report {{shortId}} only.',

  photoNumber: 'Photo {{number}}',
  imageUnavailable: 'image unavailable',
  imported: 'Imported',
  importedAt: 'Imported {{time}}',
  clockInaccurate: 'The device’s clock differed from the server’s',
  approximate: 'approximate',
  simulated: 'simulated',

  evidence: {
    introduction:
      'Each photo’s fingerprint (SHA-256) was recorded when it was taken. An original file with the same fingerprint is unchanged since capture. Times and locations are those reported by the device.',
    importedNote:
      'An imported photo’s fingerprint and time are those of the import: when and where it was taken is not known.',
    number: 'No.',
    taken: 'Taken',
    source: 'Source',
    camera: 'In-app camera',
    author: 'By',
    moved: 'Moved from another project',
    receivedByServer: 'Received by server',
    received: 'Received',
    notUploaded: 'Not yet uploaded',
    hash: 'SHA-256',
    verifyTitle: 'Check this report',
    verifyInstructions:
      'Scan the code or open the address below, then choose this PDF to confirm that it is the file {{companyName}} issued.',
  },
};
