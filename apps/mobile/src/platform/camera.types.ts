export interface CameraSupport {
  /** Loads whatever decodes barcodes. */
  prepareScanner: () => Promise<unknown>;
  /** What a user who has refused the camera can do about it. */
  howToAllow: string;
  /** Null where the app cannot open the settings itself. */
  openSettings: (() => Promise<void>) | null;
}
