import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ActionSheet from '@workmark/app/src/components/ActionSheet.js';
import Sheet from '@workmark/app/src/components/Sheet.js';
import '@workmark/app/src/i18n/i18n.js';
import { Modal, Platform } from 'react-native';

const ANIMATION_TIMEOUT_MS = 1000;

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/** Resolves to the action's `onPress` mock once the sheet's closing animation has ended. */
async function chooseAction() {
  const onPress = jest.fn();
  render(<ActionSheet isVisible title="Photo" actions={[{ label: 'Share', onPress }]} onClose={jest.fn()} />);
  await finishAnimations();
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await finishAnimations();
  return onPress;
}

function Sheets({ titles }) {
  return titles.map((title) => <Sheet key={title} isVisible title={title} onClose={jest.fn()} />);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a chosen action', () => {
  it('does not run on iOS before the native dismissal', async () => {
    const onPress = await chooseAction();

    expect(onPress).not.toHaveBeenCalled();
  });

  it('runs on iOS after the native dismissal', async () => {
    const onPress = await chooseAction();

    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('runs on Android when the animation ends', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const onPress = await chooseAction();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a sheet requested while another is open', () => {
  beforeEach(async () => {
    render(<Sheets titles={['Menu']} />);
    screen.rerender(<Sheets titles={['Menu', 'Import result']} />);
    await finishAnimations();
  });

  it('stays hidden', () => {
    expect(screen.queryByText('Import result')).not.toBeOnTheScreen();
  });

  it('appears when the open sheet has closed', async () => {
    screen.rerender(<Sheets titles={['Import result']} />);
    await finishAnimations();

    expect(screen.getByText('Import result')).toBeOnTheScreen();
  });
});
