// What a member does with the screen. Each waits for its target to appear.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const sees = (text) => waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());

/** A tab's label also counts its news, as in "Gifts, 2 new". */
export const openTab = async (title) =>
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}(, \\d+ new)?$`)));

/** A dialog's button comes after the one of the same name that opened it. */
export const confirm = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
