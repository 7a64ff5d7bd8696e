// npm run screenshots -- [--output-directory DIR] [--variant NAME]… [--scale N] [--workers N] [NAME_PATTERN]…
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPackageDirectory } from '../../dev/src/paths.js';

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    'output-directory': { type: 'string', default: 'test-results/screenshots' },
    variant: { type: 'string', multiple: true, default: [] },
    scale: { type: 'string', default: '2' },
    workers: { type: 'string' },
  },
});

const outputDirectory = path.resolve(options['output-directory']);
const titlePattern = `scenario \\S*(${namePatterns.join('|')})\\S* as (${options.variant.join('|')})`;
const cliPath = path.join(getPackageDirectory('@playwright/test'), 'cli.js');
const args = ['test', '--config', path.join(import.meta.dirname, 'playwright.config.js'), '--grep', titlePattern];
if (options.workers) args.push('--workers', options.workers);

const { status } = spawnSync(process.execPath, [cliPath, ...args], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory, SCREENSHOT_SCALE: options.scale },
});
if (status === 0) console.log(`Screenshots are in ${outputDirectory}`);
process.exitCode = status ?? 1;
