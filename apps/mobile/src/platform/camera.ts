import { Linking } from 'react-native';
import type { CameraSupport } from './camera.types';

export const camera: CameraSupport = {
  prepareScanner: () => Promise.resolve(),
  hasTorch: () => true,
  howToAllow: 'You can allow it in Settings.',
  openSettings: () => Linking.openSettings(),
};
