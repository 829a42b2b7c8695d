import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses `element` and waits out the promise callbacks that it starts, such as validation. */
function pressElement(element) {
  fireEvent.press(element);
  // Unlike an async act(), `waitFor` also admits an update from a list's timer.
  return waitFor(() => {});
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}
