// The frame around the app: its size, orientation and colour scheme, scaled down to fit the window.
import { VIEWPORTS } from '../src/viewports.js';
import { renderFields } from './renderFields.js';

const STORAGE_KEY = 'workmark-preview.display';

const DISPLAY_FIELDS = [
  { name: 'size', label: 'Size', options: Object.entries({ phone: 'Phone', narrow: 'Small', tablet: 'Tablet' }) },
  { name: 'rotation', label: 'Rotation', options: [0, 90].map((degrees) => [degrees, `${degrees}°`]) },
  { name: 'colorScheme', label: 'Appearance', options: Object.entries({ light: 'Light', dark: 'Dark' }) },
];

function layOutFrame({ size, rotation, colorScheme }) {
  const viewport = document.getElementById('viewport');
  const frame = document.getElementById('frame');
  const { width, height } = VIEWPORTS[size];
  Object.assign(frame.querySelector('iframe'), rotation === 0 ? { width, height } : { width: height, height: width });
  frame.dataset.size = size;
  const scale = Math.min(1, viewport.clientWidth / frame.offsetWidth, viewport.clientHeight / frame.offsetHeight);
  frame.style.transform = `translate(-50%, -50%) scale(${scale})`;
  document.documentElement.style.colorScheme = colorScheme;
}

export function startDisplayControls() {
  const colorScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const display = { size: 'phone', rotation: 0, colorScheme, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
  const showValues = renderFields(document.forms.display, DISPLAY_FIELDS, (changes) => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(Object.assign(display, changes)));
    layOutFrame(display);
  });
  showValues(display);
  new ResizeObserver(() => layOutFrame(display)).observe(document.getElementById('viewport'));
}
