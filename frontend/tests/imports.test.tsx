import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { signOut } from '@/session/lifecycle';
import { withApp } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { signIn } = withApp();

/** The picker leaves a copy of the chosen file in the app's cache. */
function pickerGives(text: string, meanwhile = async () => {}) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  const copy = new File(folder, 'till.csv');
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    await meanwhile();
    copy.create({ intermediates: true, overwrite: true });
    copy.write(text);
    return {
      canceled: false,
      assets: [{ uri: copy.uri, name: 'till.csv', size: text.length, lastModified: 0 }],
    };
  });
  return copy;
}

test('a picked file is questioned, imported and undone, and its copy is removed', async () => {
  const copy = pickerGives('Date,Total,Payment\n1/5/2025,12.50,Visa\n');
  await signIn('new@example.com', '/import');
  fireEvent.press(await screen.findByTestId('import-pick'));
  fireEvent.press(await screen.findByText('Day first: 1 May 2025'));
  expect(await screen.findByTestId('import-total')).toHaveTextContent('$12.50');
  expect(copy.exists).toBe(true);

  fireEvent.press(screen.getByTestId('import-confirm'));
  await waitFor(() => expect(screen.getByTestId('import-outcome')).toHaveTextContent(/1 sale imported/));
  expect(copy.exists).toBe(false);
  fireEvent.press(screen.getByTestId('import-undo'));
  fireEvent.press(screen.getByTestId('import-undo-confirm'));
  await screen.findByText('Undone');
  expect(screen.queryByTestId('import-outcome')).toBeNull();
});

test('a copy that the picker makes after sign-out is removed too', async () => {
  const copy = pickerGives('Date,Total\n', () => signOut());
  const removal = jest.spyOn(copy.constructor.prototype, 'delete');
  await signIn('new@example.com', '/import');
  fireEvent.press(await screen.findByTestId('import-pick'));
  await waitFor(() => expect(removal).toHaveBeenCalled());
  expect(copy.exists).toBe(false);
});
