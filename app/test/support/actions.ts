import { act, fireEvent, screen } from '@testing-library/react-native';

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
