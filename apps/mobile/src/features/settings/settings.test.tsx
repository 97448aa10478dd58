import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';
import { exportedTables } from '../../data/backup/backup';
import { grades } from '../../data/grades';
import { profile } from '../../data/profile';
import { queryClient } from '../../data/query-client';
import { syncReminder } from '../../data/reminder';
import { renderApp } from '../../testing/app';
import { readEverything, seedEverything } from '../../testing/everything';
import { seedGrade } from '../../testing/products';

// expo-file-system runs on the file system in memory that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

function cached(folder: string, text: string) {
  const file = new File(Paths.cache, folder, 'copy');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function willPick(text: string) {
  const copy = cached('DocumentPicker', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'export.json' }] });
  return copy;
}

async function exportBy(press) {
  shareAsync.mockClear();
  await press(/^Export your data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  return { uri, options, text: await new File(uri).text() };
}

test('an export goes to the share sheet, and on another phone gives everything back', async () => {
  const first = await renderApp({ path: 'settings', seed: seedEverything });
  const { uri, options, text } = await exportBy(first.press);
  expect([uri, options]).toEqual([
    expect.stringMatching(/^file:.*skingrade-2027-01-05\.json$/),
    { mimeType: 'application/json' },
  ]);
  const before = await readEverything(exportedTables);
  screen.unmount();

  const { press } = await renderApp({ path: 'settings' });
  const copy = willPick(text);
  await press(/^Import an export/);
  await screen.findByText(/holds 2 grades, \d shelf products and 2 check-ins/);
  expect([await grades.count(), copy.exists]).toEqual([0, false]);
  await press('Replace my data');
  await screen.findByText('Night Oil');
  expect(await readEverything(exportedTables)).toEqual(before);
});

test('a refused file names its cause, and a cancelled picker does nothing', async () => {
  const { press } = await renderApp({ path: 'settings', seed: seedGrade });
  const before = await readEverything(exportedTables);
  willPick('{"format": "skingrade-export", "version": 99}');
  await press(/^Import an export/);
  await screen.findByText(/made by a newer SkinGrade/);
  await press('Back to Settings');

  getDocumentAsync.mockClear().mockResolvedValue({ canceled: true, assets: null });
  await press(/^Import an export/);
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
  expect(screen.queryByText('Replace your data?')).toBeNull();
  expect(await readEverything(exportedTables)).toEqual(before);
});

test('"Delete all data" leaves no row, file, token, reminder or cached search', async () => {
  const deleteToken = jest.spyOn(SecureStore, 'deleteItemAsync');
  const { press } = await renderApp({ path: 'settings', seed: () => seedEverything().then(syncReminder) });
  const { triggers } = NativeModules.NotifeeApiModule;
  expect(triggers.size).toBeGreaterThan(0);
  await exportBy(press);
  for (const folder of ['ImagePicker', 'ImageManipulator', 'DocumentPicker'])
    cached(folder, 'left by a crash');
  queryClient.setQueryData(['catalog', 'search', 'night oil'], []);

  await press('Delete all data');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Skip' });

  const held = () =>
    JSON.stringify(
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey, state }) => [queryKey, state.data]),
    );
  await waitFor(() => expect(held()).not.toMatch(/night oil|tingly|example\.com/i));
  expect(Object.values(await readEverything()).flat()).toEqual([]);
  expect(new Directory(Paths.cache).list()).toEqual([]);
  expect(triggers.size).toBe(0);
  expect(deleteToken).toHaveBeenCalled();
});

test('the skin profile shows what serves a goal, and changes no grade', async () => {
  const { press } = await renderApp({ path: 'settings', seed: seedGrade });
  const before = await grades.where();
  await press(/^Skin profile/);
  await press('Sensitive', 'radio');
  await press('Smoother texture', 'checkbox');
  expect(await screen.findByText('Glycolic acid')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await profile.read()).toMatchObject({ skinType: 'sensitive', goals: ['texture'] }),
  );
  expect(await grades.where()).toEqual(before);
});
