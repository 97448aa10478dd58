import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import CameraManager from 'expo-camera/build/ExpoCameraManager';
import { AppState, Linking } from 'react-native';
import { draft, fillDraft } from '../../../data/draft';
import { renderApp } from '../../../testing/app';

// Only the native module and view are stood in for: expo-camera's own component and hooks run.
jest.mock('expo-camera/build/ExpoCamera', () => jest.requireActual('react-native').View);
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const granted = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const denied = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

const serum = {
  found: true,
  id: '1',
  name: 'Hydrating Serum',
  brand: 'Sample Co',
  barcode: '0012345678905',
  inciText: 'Aqua, Niacinamide, Glycerin, Phenoxyethanol',
  labelPercents: [{ activeId: 'niacinamide', percent: 5 }],
  category: 'serum',
  letter: 'A',
  priceMinor: 1250,
  currency: 'EUR',
  priceDate: '2026-03-01',
  sizeMl: 30,
  source: 'Open Beauty Facts',
  licence: 'ODbL 1.0',
  sample: false,
};

function serve(reply) {
  const lookups = [];
  const offline = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    if (!String(url).includes('/api/barcode/')) return offline(url, init);
    lookups.push(String(url).split('/').pop());
    return new Response(JSON.stringify(reply), { headers: { 'content-type': 'application/json' } });
  };
  return lookups;
}

const scan = async (type, data) =>
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { nativeEvent: { type, data } });
const form = () => waitFor(async () => (await draft.read()).form);

beforeEach(() => CameraManager.requestCameraPermissionsAsync.mockReset().mockResolvedValue(granted));

// iOS reports a UPC-A as an EAN-13 with its leading zero dropped.
test.each([
  ['ean13', '0012345678905'],
  ['ean13', '012345678905'],
  ['upc_a', '012345678905'],
])('a product scanned as %s %s fills the form, with its credit', async (type, data) => {
  const lookups = serve(serum);
  await renderApp({ path: 'scan' });
  await scan(type, data);
  await screen.findByDisplayValue(serum.inciText);
  expect(lookups).toEqual(['00012345678905']);
  expect(await form()).toMatchObject({
    name: 'Hydrating Serum',
    barcode: '0012345678905',
    price: '12.50',
    currency: 'EUR',
    size: '30',
    percents: [{ activeId: 'niacinamide', percent: '5' }],
    credit: expect.stringContaining('Open Beauty Facts (ODbL 1.0)'),
  });
});

test('a QR code opens nothing and sends nothing, and scanning goes on', async () => {
  const lookups = serve(serum);
  await renderApp({ path: 'scan' });
  await scan('qr', 'https://brand.example/offer?id=7');
  await scan('qr', '0012345678905');
  expect(screen.getByRole('button', { name: 'Paste the ingredients' })).toBeOnTheScreen();
  expect(lookups).toEqual([]);
  expect(Linking.openURL).not.toHaveBeenCalled();
  await scan('ean13', '0012345678905');
  await screen.findByDisplayValue(serum.inciText);
});

test('a wrong digit is a misread and not an unknown product', async () => {
  const lookups = serve(serum);
  const { press } = await renderApp({ path: 'scan' });
  await scan('ean13', '0012345678906');
  await screen.findByText('The barcode was misread');
  expect(screen.getByRole('button', { name: 'Paste the ingredients' })).toBeOnTheScreen();
  expect(lookups).toEqual([]);
  await press('Scan again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test.each([
  ['Not in the catalog yet', () => serve({ found: false })],
  ['Barcode lookup needs a connection', () => undefined],
])('"%s" offers a photo and paste, and keeps the barcode and what was typed', async (title, setUp) => {
  setUp();
  const { press } = await renderApp({ path: 'scan', seed: () => fillDraft({ price: '9' }) });
  await scan('ean13', '4006381333931');
  await screen.findByText(title);
  expect(screen.getByRole('button', { name: 'Paste the ingredients' })).toBeOnTheScreen();
  await press('Read a photo of the label');
  await screen.findByRole('button', { name: 'Take a photo' });
  expect(await form()).toMatchObject({ barcode: '4006381333931', price: '9' });
});

test('a list that the user typed is replaced only after a question', async () => {
  serve(serum);
  const { press } = await renderApp({ path: 'scan', seed: () => fillDraft({ inciText: 'Aqua, Urea' }) });
  await scan('ean13', '0012345678905');
  await press('Cancel');
  expect((await form()).inciText).toBe('Aqua, Urea');
  await press('Use this product');
  await press('Replace it');
  await screen.findByDisplayValue(serum.inciText);
});

test('the camera looks for product codes only, and has a torch', async () => {
  const { press } = await renderApp({ path: 'scan' });
  const { props } = await screen.findByTestId('camera');
  expect(props.barcodeScannerSettings.barcodeTypes).toEqual(['ean13', 'ean8', 'upc_a', 'upc_e']);
  expect(props.enableTorch).toBe(false);
  expect(screen.queryByRole('switch')).toBeNull();
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await press('Torch', 'switch');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

test('a camera that fails leaves the keypad, which names a typing error', async () => {
  serve(serum);
  const { press, user } = await renderApp({ path: 'scan' });
  fireEvent(await screen.findByTestId('camera'), 'mountError', { nativeEvent: { message: 'In use' } });
  await screen.findByText('The scanner did not start');
  await press('Type the digits');
  await user.paste(screen.getByLabelText('Barcode'), '0012345678906');
  await press('Look it up');
  await screen.findByText(/check digit does not match/);
  await user.paste(screen.getByLabelText('Barcode'), '0 12345 67890 5');
  await press('Look it up');
  await screen.findByDisplayValue(serum.inciText);
});

test('a refusal leads to Settings, and the camera starts on return without asking again', async () => {
  CameraManager.requestCameraPermissionsAsync.mockResolvedValue(denied);
  AppState.addEventListener.mockClear();
  const { press } = await renderApp({ path: 'scan' });
  await screen.findByText('Camera access is off');
  expect(screen.getByRole('button', { name: 'Paste the ingredients' })).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  CameraManager.getCameraPermissionsAsync.mockResolvedValue(granted);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(CameraManager.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});
