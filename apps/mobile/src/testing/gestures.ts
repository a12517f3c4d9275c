import { act, fireEvent, screen } from '@testing-library/react-native';

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
