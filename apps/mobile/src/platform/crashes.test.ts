import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { crashes } from './crashes';

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE = ['Night Drops', 'Retinol', 'Tingly', 'pregnant', 'someone@example.com', 'Sam’s phone'];

// The native half of the SDK, as its wrapper calls it. The JavaScript half is the real one.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: () => undefined,
  fetchNativeRelease: async () => ({ id: 'app.skingrade', version: '0.1.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativePackageName: () => 'app.skingrade',
  fetchNativeDeviceContexts: async () => ({
    contexts: { os: { name: 'Android', version: '16' }, device: { name: 'Sam’s phone', model: 'Pixel 9' } },
    user: { email: 'someone@example.com' },
    breadcrumbs: [{ category: 'http', data: { url: 'https://skingrade.example/api/search?q=Night Drops' } }],
  }),
};
NativeModules.RNSentry = native;
// The SDK starts intervals that it never stops.
const intervals = jest.spyOn(globalThis, 'setInterval');
afterAll(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));

const sent = () =>
  native.captureEnvelope.mock.calls.map(([bytes]) => Buffer.from(bytes, 'base64').toString());

async function eventFor(crash) {
  const before = sent().length;
  await crash();
  await waitFor(() => expect(sent()).toHaveLength(before + 1));
  const envelope = sent()[before];
  for (const text of PRIVATE) expect(envelope).not.toContain(text);
  return JSON.parse(envelope.split('\n')[2]);
}

function thrown(error, ...frames) {
  error.stack = [`${error.name}: ${error.message}`, ...frames].join('\n');
  return error;
}

const FRAME = '    at ReportView (address at index.android.bundle:1:4242)';

it('starts nothing without a DSN', () => {
  crashes.watch('');
  crashes.report(new Error('Lost'));
  expect(globalThis.__SENTRY__).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(async () => {
    crashes.watch(DSN);
    await waitFor(() => expect(native.initNativeSdk).toHaveBeenCalled());
  });

  it('lets the native SDK record and raise nothing of its own', () => {
    expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
      dsn: DSN,
      maxBreadcrumbs: 0,
      enableNativeCrashHandling: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
    });
  });

  it("sends a boundary's error as its kind and place, without message, cause or breadcrumbs", async () => {
    jest.requireActual('@sentry/react-native').addBreadcrumb({ message: 'Am I safe while pregnant?' });
    const cause = thrown(new RangeError('Tingly after two nights'), FRAME);
    const event = await eventFor(() =>
      crashes.report(thrown(new TypeError('No Retinol in Night Drops', { cause }), FRAME)),
    );

    expect(event.exception.values).toContainEqual(
      expect.objectContaining({
        type: 'TypeError',
        stacktrace: { frames: [expect.objectContaining({ function: 'ReportView', colno: 4242 })] },
      }),
    );
    expect(event.release).toBe('app.skingrade@0.1.0+1');
    expect(event.contexts).toEqual({ os: { name: 'Android', version: '16' }, device: { model: 'Pixel 9' } });
    expect(native.addBreadcrumb).not.toHaveBeenCalled();
  });

  it.each([
    ['a text', 'Tingly cheeks'],
    ['a record', { name: 'Night Drops', 'Retinol dose': 1, note: 'Tingly' }],
    [
      'a message that looks like a stack',
      thrown(
        new Error('Bad note\n at Tingly (Retinol.js:9:30)\n at Night Drops (index.android.bundle:1:2)'),
        FRAME,
      ),
    ],
  ])('sends nothing of %s that was thrown', async (_, error) => {
    expect((await eventFor(() => crashes.report(error))).exception.values[0].type).toBe('Error');
  });

  it('marks a fatal error that nothing caught', async () => {
    const error = thrown(new SyntaxError('Unexpected “Night Drops”'), FRAME);
    const event = await eventFor(() => ErrorUtils.getGlobalHandler()(error, true).catch(() => undefined));
    expect(event).toMatchObject({
      level: 'fatal',
      exception: { values: [{ mechanism: { handled: false } }] },
    });
  });
});
