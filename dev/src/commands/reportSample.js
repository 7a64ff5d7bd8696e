// Writes a report of a directory's JPEGs, through the app's real capture and report services.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { annotationSchema, LIMITS, reportOptionsSchema } from '@workmark/domain';
import { listJpegPaths } from '../device/createCameraSource.js';
import { createReport } from '../reports/reportActions.js';
import { createSampleProject, startSampleCompany } from '../reports/startSampleCompany.js';
import { loadEnvFile } from '../runner/loadEnvFile.js';
import { getCameraDirectory } from '../scenes/renderScenes.js';

const USAGE =
  'Usage: npm run report:sample -- --output-file FILE [--photo-directory DIR] [--photo-count N] [--layout two|four] [--caption TEXT] [--hide-location]';

const REPORT_TEXT = {
  title: 'Kitchen rewire – completed works',
  summary:
    'Kitchen circuits rewired and a new consumer unit fitted. A leaking trap and a ceiling stain were found during first fix and shown to the customer. All circuits tested.',
};

// npm runs scripts in the repository root. INIT_CWD is the directory that the command was typed in.
function resolveArgumentPath(argumentPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

async function parseOptions() {
  const { values } = parseArgs({
    options: {
      'photo-directory': { type: 'string' },
      'photo-count': { type: 'string', default: '12' },
      layout: { type: 'string', default: 'four' },
      'output-file': { type: 'string' },
      caption: { type: 'string' },
      'hide-location': { type: 'boolean', default: false },
    },
  });
  const { layout, caption, 'photo-directory': photoDirectory, 'output-file': outputFile } = values;
  const photoCount = Number(values['photo-count']);

  if (!outputFile) throw new Error('--output-file is required');
  if (!Number.isInteger(photoCount) || photoCount < 1 || photoCount > LIMITS.reportPhotoCount) {
    throw new Error(
      `--photo-count must be an integer from 1 to ${LIMITS.reportPhotoCount}, received ${values['photo-count']}`,
    );
  }
  if (!reportOptionsSchema.shape.layout.safeParse(layout).success) {
    throw new Error(`--layout must be two or four, received ${layout}`);
  }
  if (!annotationSchema.safeParse({ caption }).success) {
    throw new Error(`--caption must have at most ${LIMITS.captionLength} characters, received ${caption.length}`);
  }

  const jpegPaths = await listJpegPaths(
    photoDirectory ? resolveArgumentPath(photoDirectory) : await getCameraDirectory(),
  );
  return {
    imagePaths: Array.from({ length: photoCount }, (_, index) => jpegPaths[index % jpegPaths.length]),
    caption,
    layout,
    showLocation: !values['hide-location'],
    outputFile: resolveArgumentPath(outputFile),
  };
}

async function writeSampleReport({ imagePaths, caption, layout, showLocation, outputFile }) {
  const { device, close } = await startSampleCompany();
  try {
    const projectId = await createSampleProject(device, { imagePaths, caption });
    await device.syncAll();
    const { reportId, bytes } = await createReport(device, projectId, { ...REPORT_TEXT, layout, showLocation });
    await mkdir(path.dirname(outputFile), { recursive: true });
    await writeFile(outputFile, bytes);

    const { pageCount } = device.getState().reports.get(reportId);
    console.log(`${outputFile}: ${imagePaths.length} photos, ${pageCount} pages, ${bytes.length} bytes`);
  } finally {
    await close();
  }
}

loadEnvFile();
try {
  await writeSampleReport(await parseOptions());
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
