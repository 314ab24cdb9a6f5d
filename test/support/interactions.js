import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name`, then presses it. */
export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, {name, disabled: false});
  // The handler's promise is not awaited: it may wait for a confirm dialog.
  await act(async () => {
    fireEvent.press(control);
  });
};

/** Waits for the input with `label`, then replaces its text. */
export const fillIn = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
};
