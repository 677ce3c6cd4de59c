import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shows } from './support/actions';
import { openApp, withApp } from './support/app';
import { phone } from './support/phone';

const { standIn, signIn, submitSignIn } = withApp();

test('an administrator signs in, picks a company, reads its figures and signs out', async () => {
  await openApp();
  await submitSignIn('group@example.com');
  fireEvent.press(await screen.findByTestId('company-option-harbour'));
  await shows('headline-total', '$400.00');
  await shows('headline-average', '$200.00');
  await shows('share-card', '75.0%');
  await shows('day-0-change', '—');
  fireEvent.press(screen.getByTestId('period-yesterday'));
  await shows('headline-count', '0');
  expect(phone.keychain.size).toBe(1);

  fireEvent.press(screen.getByText('More'));
  fireEvent.press(await screen.findByText('Settings'));
  fireEvent.press(await screen.findByTestId('sign-out'));
  fireEvent.press(screen.getByTestId('sign-out-confirm'));
  await screen.findByTestId('screen-sign-in');
  await waitFor(() => expect([...phone.storage, ...phone.keychain]).toEqual([]));
  expect(screen.queryByTestId('headline-total', { includeHiddenElements: true })).toBeNull();
});

test('staff are refused, and nothing is stored', async () => {
  await openApp();
  await submitSignIn('staff@example.com');
  await screen.findByText('Administrator access required');
  expect([...phone.storage, ...phone.keychain]).toEqual([]);
});

test('a sale arrives over the event stream', async () => {
  await signIn('new@example.com');
  await standIn.write('empty', '/sales', {
    sales: [{ id: 'first', total: '7.50', paymentMethod: 'card', paidAt: new Date().toISOString() }],
  });
  await shows('headline-total', '$7.50');
});
