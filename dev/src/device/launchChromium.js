import { findChromium } from './findChromium.js';

export async function launchChromium() {
  // Imported on demand: playwright-core is slow to load, and cannot load in a benchmark that runs without a JIT.
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'], handleSIGINT: false });
}
