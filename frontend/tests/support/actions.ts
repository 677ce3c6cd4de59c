import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type TestId = string | RegExp;

export async function press(testID: TestId) {
  fireEvent.press(await screen.findByTestId(testID));
}

export async function type(testID: TestId, text: string) {
  fireEvent.changeText(await screen.findByTestId(testID), text);
}

export function shows(testID: TestId, text: string | RegExp) {
  return waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
}
