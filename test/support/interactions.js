import {fireEvent, screen} from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name`, then presses it. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

/** Waits for the input with `label`, then replaces its text. */
export const fillIn = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
