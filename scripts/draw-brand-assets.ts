/** Renders the icons and the splash image in assets/ from the mark in constants/brand.ts. */
import sharp from 'sharp';
import { BRAND_MARK } from '../constants/brand';
import { fixedColors } from '../constants/colors';

const { white, brightGreen, darkestGreen } = fixedColors;

const BACKGROUND = `
  <radialGradient id="light" cx="0.75" cy="0.15" r="1">
    <stop offset="0" stop-color="#0E6B3F"/><stop offset="1" stop-color="${darkestGreen}"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#light)"/>`;

/** `scale` is the mark's width as a fraction of the image's. */
function drawMark(scale: number, routeColor = brightGreen): string {
  const offset = 50 * (1 - scale);
  return `
    <g transform="translate(${offset} ${offset}) scale(${scale})" fill="none" stroke-linecap="round">
      <path d="${BRAND_MARK.framePath}" stroke="${white}" stroke-width="${BRAND_MARK.frameStrokeWidth}"/>
      <path d="${BRAND_MARK.routePath}" stroke="${routeColor}" stroke-width="${BRAND_MARK.routeStrokeWidth}"/>
    </g>`;
}

/** Android masks adaptive and splash icons to a circle, so their marks are smaller. */
const IMAGES = {
  icon: BACKGROUND + drawMark(0.62),
  'adaptive-icon': drawMark(0.44),
  'monochrome-icon': drawMark(0.44, white),
  'notification-icon': drawMark(0.9, white),
  'splash-icon': drawMark(0.7),
};

async function main(): Promise<void> {
  for (const [name, contents] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${contents}</svg>`;
    await sharp(Buffer.from(svg)).png().toFile(`assets/${name}.png`);
  }
}

void main();
