import { clamp } from 'es-toolkit';
import { ART_CANVAS } from '@/constants/art';
import type { ImageSize } from '@/lib/services/files';

const MAX_ZOOM = 4;

/** The photo's enlargement, and the offset of its centre from the canvas's, in canvas units. */
export interface Crop {
  zoom: number;
  x: number;
  y: number;
}

export const CENTERED_CROP: Crop = { zoom: 1, x: 0, y: 0 };

/** Returns the smallest size, in canvas units, at which `photo` covers the canvas. */
export function getCoverSize(photo: ImageSize): ImageSize {
  const scale = Math.max(ART_CANVAS.width / photo.width, ART_CANVAS.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Applies one step of a pan or pinch, as far as `photo` still covers the canvas. */
export function adjustCrop(
  photo: ImageSize,
  crop: Crop,
  { zoom: zoomFactor = 1, x = 0, y = 0 }: Partial<Crop>,
): Crop {
  const zoom = clamp(crop.zoom * zoomFactor, 1, MAX_ZOOM);
  const { width, height } = getCoverSize(photo);
  const maxX = (width * zoom - ART_CANVAS.width) / 2;
  const maxY = (height * zoom - ART_CANVAS.height) / 2;
  return {
    zoom,
    x: clamp((crop.x * zoom) / crop.zoom + x, -maxX, maxX),
    y: clamp((crop.y * zoom) / crop.zoom + y, -maxY, maxY),
  };
}
