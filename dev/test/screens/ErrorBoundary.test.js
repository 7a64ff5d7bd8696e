import { fireEvent, render, screen } from '@testing-library/react-native';
import ErrorBoundary from '@workmark/app/src/components/ErrorBoundary.js';
import { Text } from 'react-native';

it('renders its children again after a render error', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Projects</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to Workmark' }));

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
