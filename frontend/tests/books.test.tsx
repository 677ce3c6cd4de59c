import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { emailLink, phoneLink } from '@/features/clients/contactLinks';
import { press, shows, type } from './support/actions';
import { withApp } from './support/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const { standIn, signIn } = withApp();
const send = (kind, record) => standIn.write('empty', `/back-office/${kind}`, { [kind]: [record] });

test('an overdue client leads to their statement, and can be called or emailed', async () => {
  await send('clients', { id: 'ana', name: 'Ana', email: 'ana@example.com', phone: '+1 (555) 0100' });
  await send('receivables', { id: 'r', clientId: 'ana', amount: '100', dueDate: '2020-01-01' });
  await send('payments', { id: 'p', receivableId: 'r', amount: '40', paidAt: '2020-02-01T12:00:00Z' });
  await signIn('new@example.com', '/receivables');
  await shows('overdue-total', '$60.00');
  await shows('overdue-count', '1');

  await press('client-row-ana');
  await shows('client-balance', '$60.00');
  await screen.findByText('Balance $100.00');
  await press('statement-pending');
  await screen.findByText(/\$40\.00 of \$100\.00 paid/);

  fireEvent.press(screen.getByLabelText('Call +1 (555) 0100'));
  fireEvent.press(screen.getByLabelText('Email ana@example.com'));
  expect(jest.mocked(openURL).mock.calls).toEqual([['tel:+15550100'], ['mailto:ana@example.com']]);
});

test('a client is added, renamed and deleted', async () => {
  await signIn('new@example.com', '/clients');
  await press('client-add');
  await press('client-save');
  await screen.findByText('Enter a name');
  fireEvent.changeText(screen.getByTestId('client-name'), 'Bo');
  await press('client-save');

  fireEvent.press(await screen.findByText('Bo'));
  await press('client-edit');
  fireEvent.changeText(await screen.findByDisplayValue('Bo'), 'Bo Lind');
  await press('client-save');
  await screen.findByText('Bo Lind');

  await press('client-delete');
  await press('client-delete-confirm');
  await screen.findByTestId('screen-clients');
  await waitFor(() => expect(screen.queryByText(/^Bo/)).toBeNull());
});

test("editing a client's email keeps a phone number that arrived meanwhile", async () => {
  await send('clients', { id: 'cy', name: 'Cy', phone: '555 0100' });
  await signIn('new@example.com', '/client/cy');
  await press('client-edit');
  await type('client-email', 'cy@example.com');
  await send('clients', { id: 'cy', name: 'Cy', phone: '555 0199' });
  await press('client-save');
  await screen.findByLabelText('Email cy@example.com');
  expect(screen.getByLabelText('Call 555 0199')).toBeOnTheScreen();
});

test('an account leads to its movements, and a movement to its detail', async () => {
  await send('accounts', { id: 'till', type: 'cash', name: 'Till', openingBalance: '50' });
  const date = '2025-03-23T16:00:00Z';
  await send('movements', {
    id: 'm',
    accountId: 'till',
    kind: 'expense',
    amount: '12.50',
    concept: 'Milk',
    date,
  });
  await signIn('new@example.com', '/accounts');
  await shows('accounts-total', '$37.50');
  await press('account-row-till');
  await shows('account-balance', '$37.50');
  await press('movement-row-m');
  await shows('movement-amount', '$12.50');
  expect(screen.getByText('Mar 23, 2025, 12:00')).toBeOnTheScreen();
});

test.each([
  ['(555) 010-0100', 'tel:5550100100'],
  ['555 0100 ext. 12', 'tel:5550100'],
  ['(+34) 600.11.22, or the shop', 'tel:+346001122'],
  ['030/123456', 'tel:030123456'],
  ['555 0100 / 555 0101', 'tel:5550100'],
  ['ask at the desk', null],
])('the phone "%s" links to %s', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});

test('an email address cannot add a subject or a recipient to the link', () => {
  expect(emailLink('a+b?cc=c@example.com')).toBe('mailto:a%2Bb%3Fcc%3Dc@example.com');
});
