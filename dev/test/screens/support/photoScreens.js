import { fireEvent, screen } from '@testing-library/react-native';

/** Jest has no layout pass, so this gives every AspectFrame on screen a size. */
export async function layOutFrames() {
  for (const frame of await screen.findAllByTestId('aspect-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 400 } } });
  }
}

/** Runs `action` and returns the host elements that it rendered: each render creates a new props object. */
export function listRenderedElements(action) {
  const listHostElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  action();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}
