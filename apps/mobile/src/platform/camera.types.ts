export interface CameraSupport {
  /** Loads whatever decodes barcodes. */
  prepareScanner: () => Promise<unknown>;
  /** Whether the camera that is running has a torch that the app can switch. */
  hasTorch: () => boolean;
  /** What a user who has refused the camera can do about it. */
  howToAllow: string;
  /** Null where the app cannot open the settings itself. */
  openSettings: (() => Promise<void>) | null;
}
