import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

// Neither platform rejects when the system kills its web renderer.
const PRINT_TIMEOUT_MS = 90_000;

const PRINT_OPTIONS = {
  // A4 in points. The default is US Letter.
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Keeps Android's font scale setting out of the page layout.
  textZoom: 100,
};

// Concurrent calls can hang on Android.
const runExclusively = pLimit(1);

async function printHtml(html) {
  const result = await pTimeout(printToFileAsync({ ...PRINT_OPTIONS, html }), { milliseconds: PRINT_TIMEOUT_MS });
  if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');
  return { uri: result.uri };
}

export const printer = { printToFile: (html) => runExclusively(printHtml, html) };
