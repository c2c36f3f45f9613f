import sharp from 'sharp';

/** Returns a sharp pipeline over one solid colour. */
export function createSolidImage({ width = 640, height = 480, background = '#3a7d5c' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}
