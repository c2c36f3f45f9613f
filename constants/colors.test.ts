import { hex as getContrastRatio, rgb as getRgbContrastRatio } from 'wcag-contrast';
import { createTint, darkColors, lightColors } from './colors';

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

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16));
}

/** Returns the RGB channels of a translucent `fill` over an opaque `background`. */
function compositeColors(fill, background) {
  const fillChannels = parseChannels(fill);
  const alpha = fillChannels[3] / 255;
  return parseChannels(background).map(
    (level, index) => level + alpha * (fillChannels[index] - level),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('passes WCAG AA for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TEXT_COLORS)('passes WCAG AA for a %s badge on a surface', (name) => {
    const background = compositeColors(createTint(colors[name]).backgroundColor, colors.surface);

    expect(getRgbContrastRatio(parseChannels(colors[name]), background)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
