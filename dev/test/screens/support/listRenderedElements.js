import { screen } from '@testing-library/react-native';

/** Runs `action` and returns the host elements that it rendered: each render creates a new props object. */
export function listRenderedElements(action) {
  const listHostElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  action();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}
