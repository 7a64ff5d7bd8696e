// A user's report actions on a test device, for tests, benchmarks and `report:sample`.

/** Resolves to `{ reportId, bytes }`. `options` override the initial options of Report Builder. */
export async function createReport(device, projectId, options) {
  const { reports } = device.getServices();
  const reportId = await reports.generateReport(await reports.prepareReport({ projectId, options }));
  return { reportId, bytes: await readReportBytes(device, reportId) };
}

export async function readReportBytes(device, reportId) {
  return device.getPlatform().files.readBytes(await device.getServices().reports.getPdfUri(reportId));
}

export async function saveLogo(device, imageBytes) {
  const { files } = device.getPlatform();
  const { logos } = device.getServices();
  const uri = files.getCacheUri('picked-logo.png');
  await files.writeBytes(uri, imageBytes);
  await logos.saveBranding({}, await logos.prepareLogo(uri));
}
