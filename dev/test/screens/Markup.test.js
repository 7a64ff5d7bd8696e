import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { MARKUP_LIMITS } from '@workmark/domain';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listRenderedElements } from './support/listRenderedElements.js';
import { createOwnerDevice, renderApp } from './support/renderApp.js';
import { pressButton } from './support/userActions.js';

const ARROW = {
  type: 'arrow',
  colour: '#FF3B30',
  points: [
    [0, 0],
    [500, 500],
  ],
};

async function renderPhotoRoute(route, markup = null) {
  const device = await createOwnerDevice();
  const projectId = await device.createProject();
  const photoId = await device.capturePhoto(projectId, { markup });
  await renderApp(device, { route, params: { projectId, photoId } });
  return { getMarkup: () => device.getPhoto(photoId).annotation.markup };
}

async function renderEditor(markup) {
  const { getMarkup } = await renderPhotoRoute('Markup', markup);
  return { getMarkup, canvas: await screen.findByRole('img', { name: 'Drawing area' }) };
}

// fireGestureHandler always completes a gesture, and some of these tests need one that is still in progress.
function sendStrokeEvent(callbackName, ...args) {
  act(() => getByGestureTestId('markup-stroke').handlers[callbackName](...args));
}

function drawStroke({ isCompleted = true } = {}) {
  sendStrokeEvent('onBegin', { x: 10, y: 10 });
  sendStrokeEvent('onUpdate', { x: 200, y: 150 });
  sendStrokeEvent('onEnd', { x: 200, y: 150 }, isCompleted);
}

it('renders only the canvas while a finger moves', async () => {
  const { canvas } = await renderEditor([ARROW]);
  sendStrokeEvent('onBegin', { x: 10, y: 10 });

  const renderedElements = listRenderedElements(() => sendStrokeEvent('onUpdate', { x: 200, y: 150 }));

  const canvasElements = canvas.findAll(({ type }) => typeof type === 'string');
  expect(renderedElements.map(({ type }) => type)).toEqual(canvasElements.map(({ type }) => type));
});

it('saves a shape with the chosen tool and colour', async () => {
  const { getMarkup } = await renderEditor();
  await userEvent.press(screen.getByRole('radio', { name: 'Circle' }));
  await userEvent.press(screen.getByRole('radio', { name: 'White' }));

  drawStroke();
  await pressButton('Save');

  await waitFor(() => expect(getMarkup()).toMatchObject([{ type: 'ellipse', colour: '#FFFFFF' }]));
});

it('drops a stroke that the system cancels', async () => {
  await renderEditor([ARROW]);

  drawStroke({ isCompleted: false });

  expect(screen.getByText('1 of 20 marks')).toBeOnTheScreen();
});

it('restores an undone shape on Redo', async () => {
  await renderEditor([ARROW]);
  drawStroke();
  await pressButton('Undo');
  expect(screen.getByText('1 of 20 marks')).toBeOnTheScreen();

  await pressButton('Redo');

  expect(screen.getByText('2 of 20 marks')).toBeOnTheScreen();
});

it('saves cleared markup as null', async () => {
  const { getMarkup } = await renderEditor([ARROW]);

  await pressButton('Clear');
  await pressButton('Save');

  await waitFor(() => expect(getMarkup()).toBeNull());
});

it('states the shape limit when a shape would exceed it', async () => {
  await renderEditor(Array(MARKUP_LIMITS.shapeCount).fill(ARROW));

  drawStroke();

  expect(screen.getByText(/^A photo can have up to 20 marks/)).toBeOnTheScreen();
});

it('asks before discarding unsaved shapes', async () => {
  await renderEditor();
  drawStroke();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('hides the markup in the viewer on Show original', async () => {
  await renderPhotoRoute('PhotoDetail', [ARROW]);
  const overlay = await screen.findByTestId('markup-overlay', { includeHiddenElements: true });

  await pressButton('Show original');

  expect(overlay).not.toBeOnTheScreen();
});
