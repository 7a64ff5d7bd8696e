import { startDisplayControls } from './display.js';
import { showTestLogins, startMailboxList } from './signIn.js';
import { startDeviceSwitches, startFaultSwitches } from './switches.js';

const MIN_WINDOW_WIDTH_PX = 860;

async function showAppAlone() {
  const response = await fetch('/?frame=none');
  const html = await response.text();
  document.open();
  document.write(html);
  document.close();
}

async function showAppWithPanel() {
  document.body.hidden = false;
  document.querySelector('#frame iframe').src = '/?frame=none&systemBars';
  startDisplayControls();
  startDeviceSwitches();
  await Promise.all([startMailboxList(), showTestLogins(), startFaultSwitches()]);
}

if (window.innerWidth < MIN_WINDOW_WIDTH_PX) await showAppAlone();
else await showAppWithPanel();
