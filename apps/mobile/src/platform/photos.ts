import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  CameraType,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { discardPhoto } from './discard-photo';
import type { Photo } from './ocr.types';

export type PhotoSource = 'camera' | 'library';

/** The edges of a part of a photo, as shares of its width and height. */
export type Crop = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface PhotoEdit {
  /** Clockwise quarter turns. */
  turns: number;
  /** The part to keep of the turned photo. */
  crop?: Crop;
}

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1, cameraType: CameraType.back };

/** Opens the system's camera or its photo picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | 'cancelled' | 'refused'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(OPTIONS);
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  // The picker gives a size of 0 for a file that it cannot decode.
  if (asset.width <= 0) throw new Error('The file is not a picture.');
  return { uri: asset.uri, width: asset.width, height: asset.height };
}

export const turnedSize = ({ width, height }: Photo, turns: number) =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

async function editPhoto(photo: Photo, { turns, crop }: PhotoEdit): Promise<Photo> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    if (turns > 0) context.rotate(turns * 90);
    if (crop) {
      const { width, height } = turnedSize(photo, turns);
      const [originX, originY] = [Math.floor(crop.left * width), Math.floor(crop.top * height)];
      context.crop({
        originX,
        originY,
        width: Math.floor(crop.right * width) - originX,
        height: Math.floor(crop.bottom * height) - originY,
      });
    }
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }).finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Lends `read` an edited copy, whose pixels stand upright with no EXIF orientation, and then deletes it. */
export async function withEditedPhoto<Result>(
  photo: Photo,
  edit: PhotoEdit,
  read: (photo: Photo) => Promise<Result>,
): Promise<Result> {
  const edited = await editPhoto(photo, edit);
  return read(edited).finally(() => discardPhoto(edited));
}
