import { fireEvent, screen } from '@testing-library/react-native';
import { shows } from './support/actions';
import { withApp } from './support/app';

const { signIn } = withApp();

test('a headline opens its history, which filters, searches and opens a sale', async () => {
  await signIn();
  fireEvent.press(screen.getByTestId('headline-total'));
  await shows('history-total', '$400.00');
  expect(screen.getByText('Average ticket $200.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('history-method-cash'));
  await shows('history-total', '$100.00');

  fireEvent.press(screen.getByTestId('history-method-all'));
  fireEvent.press(screen.getByTestId('history-all-dates'));
  fireEvent.changeText(screen.getByTestId('history-search'), 'CARD');
  await shows('history-total', '$300.00');
  expect(screen.queryByTestId('history-dates-from')).toBeNull();
  fireEvent.press(await screen.findByTestId('history-row-card'));
  await shows('sale-total', '$300.00');
});
