import type { CameraSupport } from './camera.types';

const overrides = { locateFile: (file: string) => `/vendor/${file}` };

export const camera: CameraSupport = {
  // expo-camera scans with the global BarcodeDetector, which otherwise fetches its decoder from a CDN.
  async prepareScanner() {
    const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
    globalThis.BarcodeDetector = BarcodeDetector;
    try {
      await prepareZXingModule({ overrides, fireImmediately: true });
    } catch (error) {
      // A failed load would be remembered for good.
      purgeZXingModule();
      throw error;
    }
  },
  // expo-camera gives no way to ask, and ignores `enableTorch` where the stream has none.
  hasTorch() {
    const stream = document.querySelector('video')?.srcObject;
    const [track] = stream instanceof MediaStream ? stream.getVideoTracks() : [];
    return track !== undefined && 'torch' in track.getSettings();
  },
  howToAllow: 'If this device has one, allow it in the browser’s site settings, beside the address.',
  openSettings: null,
};
