import { hex as getContrast } from 'wcag-contrast';
import { ART_ACCENTS, ART_GRADIENTS, artColors } from './art';

const GRADIENT_COLORS = Object.values(ART_GRADIENTS).flat();

it.each(GRADIENT_COLORS)('keeps white text legible on %s', (color) => {
  expect(getContrast(artColors.white, color)).toBeGreaterThanOrEqual(4.5);
});

describe.each(Object.entries(ART_ACCENTS))('the %s accent', (_name, accent) => {
  it('keeps ink legible', () => {
    expect(getContrast(artColors.ink, accent)).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps routes and large numerals legible on every gradient', () => {
    const contrasts = GRADIENT_COLORS.map((color) => getContrast(accent, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });
});
