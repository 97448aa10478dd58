import type { Crop } from '../../../platform/photos';

export type Edge = keyof Crop;

export const WHOLE: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const SMALLEST = 0.1;

/** The crop with one edge moved right or down by a share of the photo, as far as it can go. */
export function moveEdge(crop: Crop, edge: Edge, by: number): Crop {
  const limits: Record<Edge, [least: number, most: number]> = {
    left: [0, crop.right - SMALLEST],
    top: [0, crop.bottom - SMALLEST],
    right: [crop.left + SMALLEST, 1],
    bottom: [crop.top + SMALLEST, 1],
  };
  const [least, most] = limits[edge];
  return { ...crop, [edge]: Math.max(least, Math.min(most, crop[edge] + by)) };
}

/** The same part of the photo after a clockwise quarter turn. */
export const turnCrop = ({ left, top, right, bottom }: Crop): Crop => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

export const isWhole = ({ left, top, right, bottom }: Crop) => right - left === 1 && bottom - top === 1;
