import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { signOut } from '@/session/lifecycle';
import { press, type } from './support/actions';
import { withApp } from './support/app';
import { phone } from './support/phone';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));

const { standIn, signIn } = withApp();
const askForCode = (company, id) =>
  standIn.write(company, '/back-office/authorizations', { id, reason: 'Void sale 7' });

test('a code arrives as a device notification, is copied with a buzz, and goes at sign-out', async () => {
  await signIn('owner@example.com', '/notifications');
  // The Dashboard can load before the stream has connected, and a fresh stream replays nothing.
  await waitFor(async () => {
    const reply = await fetch(`${standIn.address}/api/back-office/team?search=owner`, {
      headers: { authorization: `Bearer ${standIn.keys.harbour}` },
    });
    expect((await reply.json()).items[0].online).toBe(true);
  });
  await askForCode('harbour', 'a');
  await press('notification-copy');
  await screen.findByText('Code copied');
  expect(phone.clipboard).toMatch(/^\d{6}$/);
  expect(screen.getByTestId('notification-code')).toHaveTextContent(phone.clipboard);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await waitFor(() =>
    expect(phone.delivered).toEqual([{ title: 'Authorization code', body: 'Void sale 7' }]),
  );

  await act(() => signOut());
  expect([phone.clipboard, phone.delivered]).toEqual(['', []]);
});

test('with permission denied, the bell and the inbox still fill', async () => {
  phone.notificationsAllowed = false;
  await askForCode('empty', 'a');
  await signIn('new@example.com');
  await askForCode('empty', 'b');
  await screen.findByLabelText('Notifications, 2 unread');
  await press('bell');
  expect(await screen.findAllByTestId('notification-row')).toHaveLength(2);
  expect([phone.permissionPrompts, phone.delivered]).toEqual([1, []]);
});

test('an administrator is added, and joins from the signed-out app', async () => {
  await signIn('owner@example.com', '/team');
  await screen.findByText('staff@example.com');
  await press('member-add');
  await type('member-name', 'Partner');
  await type('member-email', 'partner@example.com');
  await press('member-role-admin');
  await press('member-save');
  await press('member-invite');
  const code = (await screen.findByTestId('member-invitation-code')).props.children;

  await act(() => signOut());
  await press('invitation-open');
  await type('invitation-email', 'partner@example.com');
  await type('invitation-code', code);
  await type('invitation-password', 'my own password');
  await press('invitation-submit');
  expect(await screen.findByTestId('headline-total')).toHaveTextContent('$400.00');
});

test('Settings saves the alert amount, and refuses a wrong password without signing out', async () => {
  await signIn('new@example.com', '/settings');
  await press('company-settings-edit');
  await type('company-large-sale', '1,250.50');
  await press('company-settings-save');
  await screen.findByText('From $1,250.50');

  await press('password-change');
  await type('password-current', 'not it');
  await type('password-new', 'a new password');
  await press('password-save');
  await screen.findByText('That is not your current password');
  expect(phone.keychain.size).toBe(1);
});

test('a form whose load fails does not start from what an earlier screen showed', async () => {
  await signIn('owner@example.com', '/settings');
  await screen.findByText('Default tax rate');
  await standIn.setFaults({ route: 'GET /company/settings', status: 500 });
  await press('company-settings-edit');
  await screen.findByText('Could not load this');
  expect(screen.queryByTestId('company-settings-save')).toBeNull();

  await standIn.setFaults();
  fireEvent.press(screen.getAllByText('Retry')[0]);
  await screen.findByTestId('company-settings-save');
});
