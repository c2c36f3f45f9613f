import { hex as getContrastRatio } from 'wcag-contrast';
import { darkColors, lightColors } from './colors';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'mutedText',
  'accent',
  'pace',
  'distance',
  'record',
  'danger',
];
const BACKGROUNDS = ['page', 'surface', 'card', 'raised'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ['buttonLabel', 'buttonFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('passes WCAG AA for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
