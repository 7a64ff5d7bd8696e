import { switchStore } from '../src/switchStore.js';
import { renderFields } from './renderFields.js';
import { requestJson } from './requestJson.js';

const PERMISSION_OPTIONS = Object.entries({ undetermined: 'Ask', granted: 'Granted', denied: 'Denied' });

const DEVICE_FIELDS = [
  { name: 'isAirplaneMode', label: 'Airplane mode', hint: 'The device knows that it is offline' },
  { name: 'cameraPermission', label: 'Camera permission', options: PERMISSION_OPTIONS },
  {
    name: 'cameraFailure',
    label: 'Camera failure',
    options: Object.entries({ none: 'None', start: 'Start', capture: 'Capture' }),
  },
  { name: 'locationPermission', label: 'Location permission', options: PERMISSION_OPTIONS },
  {
    name: 'locationSignal',
    label: 'Location',
    options: Object.entries({ precise: '6 m', approximate: '850 m', mocked: 'Mock', none: 'No fix', off: 'Off' }),
  },
  { name: 'storage', label: 'Storage', options: Object.entries({ normal: 'Normal', low: 'Low', full: 'Full' }) },
];

const FAULT_FIELDS = [
  { name: 'delayMs', label: 'Delay', options: [0, 1, 5, 35].map((seconds) => [seconds * 1000, `${seconds} s`]) },
  { name: 'isOffline', label: 'Offline', hint: 'Connections drop before the server' },
  { name: 'isRefusing', label: 'Refusal', hint: 'Every request gets a 503' },
  { name: 'isLinkSlow', label: 'Slow link', hint: '256 kbit/s' },
  { name: 'isLosingResponses', label: 'Lost response', hint: 'A write commits, then the connection drops' },
  { name: 'isCaptivePortal', label: 'Captive portal', hint: 'A Wi-Fi sign-in page answers with a 200' },
];

export function startDeviceSwitches() {
  const showValues = renderFields(document.forms.switches, DEVICE_FIELDS, switchStore.update);
  switchStore.subscribe(() => showValues(switchStore.getState()));
  showValues(switchStore.getState());
}

export async function startFaultSwitches() {
  const showValues = renderFields(document.forms.faults, FAULT_FIELDS, async (changes) => {
    showValues(await requestJson('PATCH', '/faults', changes));
  });
  showValues(await requestJson('GET', '/faults'));
}
