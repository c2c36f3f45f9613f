/** Approximations of Lightroom's colour controls, whose own algorithms are not published. */
import { convertHslToRgb, convertRgbToHsl } from 'culori';
import { readNumber, readSlider, type DevelopSettings } from './develop-settings.js';
import { clampUnit, mapChannels, type ColorTransform, type Rgb } from './style.js';

const BAND_NAMES = ['Red', 'Orange', 'Yellow', 'Green', 'Aqua', 'Blue', 'Purple', 'Magenta', 'Red'];
const BAND_HUES = [0, 30, 60, 120, 180, 225, 270, 315, 360];
const MAX_HUE_SHIFT_DEGREES = 30;

function computeLuma([red, green, blue]: Rgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeChroma(color: Rgb): number {
  return Math.max(...color) - Math.min(...color);
}

function computeHue([r, g, b]: Rgb): number {
  return convertRgbToHsl({ r, g, b }).h ?? 0;
}

function convertToRgb(hsl: { h: number; s: number; l: number }): Rgb {
  const { r, g, b } = convertHslToRgb(hsl);
  return [r, g, b];
}

function scaleSaturation(color: Rgb, factor: number): Rgb {
  const luma = computeLuma(color);
  return mapChannels(color, (value) => clampUnit(luma + (value - luma) * factor));
}

/** Returns the value of the eight `keyPrefix` sliders at any hue, blending adjacent bands. */
function createBandCurve(settings: DevelopSettings, keyPrefix: string): (hue: number) => number {
  const amounts = BAND_NAMES.map((name) => readSlider(settings, keyPrefix + name));
  return (hue) => {
    const index = BAND_HUES.findLastIndex((bandHue) => bandHue <= hue % 360);
    const weight = ((hue % 360) - BAND_HUES[index]!) / (BAND_HUES[index + 1]! - BAND_HUES[index]!);
    return amounts[index]! * (1 - weight) + amounts[index + 1]! * weight;
  };
}

function createGrayscaleTransform(settings: DevelopSettings): ColorTransform {
  const getMix = createBandCurve(settings, 'GrayMixer');
  return (color) => {
    const gray = clampUnit(
      computeLuma(color) + 0.5 * getMix(computeHue(color)) * computeChroma(color),
    );
    return [gray, gray, gray];
  };
}

/** HSL, vibrance and saturation; or the black and white mix, which replaces them. */
export function createColorTransform(settings: DevelopSettings): ColorTransform {
  const isGrayscale =
    settings.get('ConvertToGrayscale')?.toLowerCase() === 'true' ||
    settings.get('Treatment') === 'Monochrome';
  if (isGrayscale) return createGrayscaleTransform(settings);

  const getHueShift = createBandCurve(settings, 'HueAdjustment');
  const getSaturation = createBandCurve(settings, 'SaturationAdjustment');
  const getLuminance = createBandCurve(settings, 'LuminanceAdjustment');
  const vibrance = readSlider(settings, 'Vibrance');
  const saturation = readSlider(settings, 'Saturation');
  return (color) => {
    const { h: hue = 0, s, l } = convertRgbToHsl({ r: color[0], g: color[1], b: color[2] });
    // Chroma weights the luminance shift, because a near-grey pixel's hue is mostly noise.
    const chroma = computeChroma(color);
    const shiftedColor = convertToRgb({
      h: hue + MAX_HUE_SHIFT_DEGREES * getHueShift(hue),
      s,
      l: clampUnit(l + 0.35 * getLuminance(hue) * chroma),
    });
    return scaleSaturation(
      shiftedColor,
      (1 + getSaturation(hue)) * (1 + saturation) * (1 + vibrance * (1 - chroma) ** 2),
    );
  };
}

/** Returns the offset that one grading wheel adds. Split toning is the older name of two wheels. */
function readWheelOffset(settings: DevelopSettings, wheel: string): Rgb {
  const hue = readNumber(settings, [`ColorGrade${wheel}Hue`, `SplitToning${wheel}Hue`], 360) ?? 0;
  const saturation = readSlider(settings, `ColorGrade${wheel}Sat`, `SplitToning${wheel}Saturation`);
  const luminance = readSlider(settings, `ColorGrade${wheel}Lum`);
  const tint = convertToRgb({ h: hue, s: 1, l: 0.5 });
  return mapChannels(
    tint,
    (value) => 0.4 * saturation * (value - computeLuma(tint)) + 0.2 * luminance,
  );
}

export function createGradingTransform(settings: DevelopSettings): ColorTransform {
  const shadows = readWheelOffset(settings, 'Shadow');
  const midtones = readWheelOffset(settings, 'Midtone');
  const highlights = readWheelOffset(settings, 'Highlight');
  const overall = readWheelOffset(settings, 'Global');
  const balanceExponent = 2 ** -readSlider(settings, 'ColorGradeBalance', 'SplitToningBalance');
  return (color) => {
    const luma = clampUnit(computeLuma(color));
    const tone = luma ** balanceExponent;
    // Pure black and pure white stay neutral.
    const strength = Math.sqrt(4 * luma * (1 - luma));
    return mapChannels(color, (value, channel) => {
      const offset =
        shadows[channel] * (1 - tone) ** 2 +
        midtones[channel] * 4 * tone * (1 - tone) +
        highlights[channel] * tone ** 2 +
        overall[channel];
      return value + strength * offset;
    });
  };
}
