import TextRecognition from '@react-native-ml-kit/text-recognition';
import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { draft } from '../../../data/draft';
import { renderApp } from '../../../testing/app';

const mockEdits = [];
const mockDeleted = [];

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      rotate: (degrees) => mockEdits.push(degrees),
      crop: (rectangle) => mockEdits.push(rectangle),
      release: jest.fn(),
      renderAsync: async () => ({
        saveAsync: async () => ({ uri: 'file:///cache/edited.jpg', width: 100, height: 100 }),
        release: jest.fn(),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    return { exists: true, delete: () => mockDeleted.push(uri) };
  },
}));

const picked = { canceled: false, assets: [{ uri: 'file:///cache/label.jpg', width: 3000, height: 4000 }] };

/** ML Kit's result for these lines, a block each, in a photo tilted by `degrees`. */
function seen(lines, degrees = 0) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const point = (x, y) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
  const blocks = lines.map(({ text, top, left = 8 }) => {
    const [right, bottom] = [left + text.length * 15, top + 30];
    const cornerPoints = [point(left, top), point(right, top), point(right, bottom), point(left, bottom)];
    return { text, lines: [{ text, cornerPoints, elements: [], recognizedLanguages: [] }] };
  });
  return { text: lines.map(({ text }) => text).join('\n'), blocks };
}
const rows = (...texts) => seen(texts.map((text, index) => ({ text, top: index * 40 })));

async function readPhoto() {
  const app = await renderApp({ path: 'photo' });
  await app.press('Take a photo');
  await app.press('Read the list');
  return app;
}
const shownText = async () => (await screen.findByLabelText('Text read from the photo')).props.value;

beforeEach(() => {
  mockEdits.length = 0;
  mockDeleted.length = 0;
  TextRecognition.recognize.mockReset();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReset().mockResolvedValue(picked);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked);
});

test.each([0, -20, 180])('lines come in reading order from a photo tilted by %d°', async (degrees) => {
  const lines = [
    { text: 'Glycerin, Phenoxyethanol', top: 60 },
    { text: 'Aqua, Niacinamide,', top: 20 },
  ];
  TextRecognition.recognize.mockResolvedValue(seen(lines, degrees));
  await readPhoto();
  expect(await shownText()).toBe('Aqua, Niacinamide,\nGlycerin, Phenoxyethanol');
  expect(TextRecognition.recognize.mock.calls).toEqual([['file:///cache/edited.jpg']]);
});

test('repairs are shown, the list is graded, and the photo is deleted', async () => {
  TextRecognition.recognize.mockResolvedValue(rows('Aqua, Niacinarnide, Glycerin Phenoxyethano1'));
  const { press } = await readPhoto();
  expect(await screen.findAllByRole('button', { name: /^Undo/ })).toHaveLength(3);
  expect(screen.getByText(/^4 ingredients/)).toBeOnTheScreen();
  await press('Use this list');
  await press('Submit');
  expect(await screen.findByLabelText('Grade A')).toBeOnTheScreen();
  await waitFor(() => expect(mockDeleted).toEqual(['file:///cache/edited.jpg', 'file:///cache/label.jpg']));
});

test('an upside-down photo is read again turned round', async () => {
  TextRecognition.recognize
    .mockResolvedValueOnce(rows('loueyjaAxouayd apiweuioeiN enby'))
    .mockResolvedValueOnce(rows('Aqua, Niacinamide, Phenoxyethanol'));
  await readPhoto();
  expect(await shownText()).toBe('Aqua, Niacinamide, Phenoxyethanol');
  expect(mockEdits).toEqual([180]);
  expect(mockDeleted).toEqual(['file:///cache/edited.jpg', 'file:///cache/edited.jpg']);
});

test.each([
  ['No ingredients were recognised', async () => rows('loueyjaAxouayd apiweuioeiN enby')],
  ['The photo could not be read', () => Promise.reject(new Error('Text recognition failed'))],
])('"%s" offers a retake and paste, and stores nothing', async (title, recognize) => {
  TextRecognition.recognize.mockImplementation(recognize);
  const { press } = await readPhoto();
  await screen.findByText(title);
  expect(screen.getByRole('button', { name: 'Paste the ingredients' })).toBeOnTheScreen();
  expect((await draft.read()).form).toBeNull();
  await press('Retake the photo');
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('a crop made by taps follows the photo as it is rotated', async () => {
  TextRecognition.recognize.mockResolvedValue(rows('Aqua, Niacinamide, Phenoxyethanol'));
  const { press } = await renderApp({ path: 'photo' });
  for (const name of ['Choose from your photos', 'Crop', 'Cut more from the left', 'Rotate', 'Read the list'])
    await press(name);
  await shownText();
  expect(mockEdits).toEqual([90, { originX: 0, originY: 150, width: 4000, height: 2850 }]);
  expect(TextRecognition.recognize.mock.calls).toEqual([['file:///cache/edited.jpg']]);
});

test('a second photo completes the rows of a round bottle', async () => {
  TextRecognition.recognize
    .mockResolvedValueOnce(rows('Aqua, Niacinamide, Glycer', 'Squalane, Xanthan Gum, Ph'))
    .mockResolvedValueOnce(rows('amide, Glycerin, Betaine,', 'han Gum, Phenoxyethanol'));
  const { press } = await readPhoto();
  for (const name of ['Add a photo of the rest', 'Take a photo', 'Read the list']) await press(name);
  expect(await shownText()).toBe(
    'Aqua, Niacinamide, Glycerin, Betaine,\nSqualane, Xanthan Gum, Phenoxyethanol',
  );
});

test('corrections are dropped only after a question, and using them asks none', async () => {
  TextRecognition.recognize.mockResolvedValue(rows('Aqua, Niacinamide, Phenoxyethanol'));
  const { press, user } = await readPhoto();
  await user.paste(await screen.findByLabelText('Text read from the photo'), 'Aqua, Urea, Phenoxyethanol');
  await press('Start again');
  await press('Cancel');
  await press('Use this list');
  await screen.findByRole('button', { name: 'Submit' });
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect((await draft.read()).form.inciText).toBe('Aqua, Urea, Phenoxyethanol');
});

test('a refused camera leaves Settings, the library and paste', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { press } = await renderApp({ path: 'photo' });
  await press('Take a photo');
  await screen.findByText('Camera access is off');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  for (const name of ['Open Settings', 'Choose from your photos', 'Paste the ingredients']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
