// Reads the source maps of `expo export --source-maps`, prints each phone bundle's size, and fails if one holds
// anything but app/, domain/ and their libraries. Usage: node .ci/checkPhoneBundles.js EXPORT_DIRECTORY
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

// Sources are relative to the repository root and start with a slash.
const ENTRY_SOURCE = '/app/index.js';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(bench|dev|e2e|server)\//,
  /^\/(app|domain)\/test\//,
  /\/node_modules\/(react-dom|react-native-web)\//,
];

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function formatTotalSize(filePaths) {
  let byteCount = 0;
  for (const filePath of new Set(filePaths)) byteCount += (await stat(filePath)).size;
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkBundle(exportDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(exportDirectory, 'metadata.json'));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const assetPaths = fileMetadata[platform].assets.map((asset) => path.join(exportDirectory, asset.path));
  const { sources } = await readJson(`${bundlePath}.map`);

  // Without this, a change in the format of source paths would make the check below pass for any bundle.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);

  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains forbidden modules:\n${forbiddenSources.join('\n')}`);
  }

  const bundleSize = await formatTotalSize([bundlePath]);
  const assetSize = await formatTotalSize(assetPaths);
  console.log(`${platform}: ${bundleSize} bundle, ${assetSize} of assets, ${sources.length} modules, none from dev/`);
}

const [exportDirectory] = process.argv.slice(2);
await checkBundle(exportDirectory, 'ios');
await checkBundle(exportDirectory, 'android');
