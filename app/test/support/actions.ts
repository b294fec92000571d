import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it may be waiting for a dialog.
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Presses a button of the dialog titled `title`, where the screen has one of the same name. */
export async function pressDialogButton(title: string, name: string) {
  const dialog = await screen.findByLabelText(title);
  await act(async () => void fireEvent.press(within(dialog).getByRole('button', { name })));
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
