import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

/** `textByLabel` maps the label of each field to its text. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
