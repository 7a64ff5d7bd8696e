import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import BottomBar from '@workmark/app/src/components/BottomBar.js';
import Button from '@workmark/app/src/components/Button.js';
import FloatingButton from '@workmark/app/src/components/FloatingButton.js';
import ToastProvider from '@workmark/app/src/components/ToastProvider.js';
import { useToast } from '@workmark/app/src/hooks/useToast.js';
import { StyleSheet } from 'react-native';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

const NOTE = '12 GB free';

function ToastButton() {
  const { showToast } = useToast();
  return <Button label="Show toast" onPress={() => showToast({ message: 'Saved' })} />;
}

async function renderToast(pinnedViews) {
  render(
    <ToastProvider>
      <ToastButton />
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Pinned">{() => pinnedViews}</Stack.Screen>
          <Stack.Screen name="Empty">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ToastProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show toast' }));
  await screen.findByText('Saved');
}

function reportHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

function getBottom(element) {
  return StyleSheet.flatten(element.props.style).bottom;
}

function getToastBottom() {
  return getBottom(screen.getByTestId('toast-frame'));
}

it.each([80, 190])('clears a bottom bar that is %i points high', async (height) => {
  await renderToast(<BottomBar note={NOTE} />);

  reportHeight(screen.getByText(NOTE), height);

  expect(getToastBottom()).toBeGreaterThan(height);
});

it('clears a floating button that is higher than the bottom bar', async () => {
  await renderToast(
    <>
      <FloatingButton label="New project" />
      <BottomBar note={NOTE} />
    </>,
  );
  const button = screen.getByRole('button', { name: 'New project' });

  reportHeight(button, 60);
  reportHeight(screen.getByText(NOTE), 80);

  expect(getToastBottom()).toBeGreaterThan(getBottom(button) + 60);
});

it('ignores the bottom bar of a screen that has lost focus', async () => {
  await renderToast(<BottomBar note={NOTE} />);
  reportHeight(screen.getByText(NOTE), 190);

  act(() => navigationRef.navigate('Empty'));

  expect(getToastBottom()).toBeLessThan(190);
});
