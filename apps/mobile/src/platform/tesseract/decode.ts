import type { Raster } from './raster';

const MOST_PIXELS = 6_000_000;

/** A photo's brightness, from 0 to 255. The browser applies its EXIF orientation. */
export async function decodePhoto(uri: string): Promise<Raster> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (image.naturalWidth * image.naturalHeight)));
  const [width, height] = [Math.ceil(image.naturalWidth * scale), Math.ceil(image.naturalHeight * scale)];
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const rgba = context.getImageData(0, 0, width, height).data;
  const data = new Float32Array(width * height);
  for (let index = 0; index < data.length; index++) {
    data[index] =
      0.3 * (rgba[index * 4] ?? 0) + 0.59 * (rgba[index * 4 + 1] ?? 0) + 0.11 * (rgba[index * 4 + 2] ?? 0);
  }
  return { width, height, data };
}
