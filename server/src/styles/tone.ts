/** Global approximations of Lightroom's tone controls, whose own algorithms are not published. */
import Spline from 'cubic-spline';
import { convertLrgbToRgb, convertRgbToLrgb } from 'culori';
import { chunk, clamp } from 'es-toolkit';
import { readNumber, readSlider, type DevelopSettings } from './develop-settings.js';
import { PresetError } from './preset-error.js';
import { clampUnit, mapChannels, type ColorTransform } from './style.js';

type Curve = (value: number) => number;

const MAX_CURVE_POINT_COUNT = 64;

/** For a preset that names one of Lightroom's curves without listing its points. */
const NAMED_CURVES = new Map([
  ['Medium Contrast', '0,0,32,22,64,56,128,128,192,196,255,255'],
  ['Strong Contrast', '0,0,32,16,64,50,128,128,192,202,255,255'],
]);

/** Exposure and white balance are gains in linear light. */
export function createExposureTransform(settings: DevelopSettings): ColorTransform {
  const stops = readNumber(settings, ['Exposure2012', 'Exposure'], 5) ?? 0;
  const warmth = readSlider(settings, 'IncrementalTemperature');
  const tint = readSlider(settings, 'IncrementalTint');
  const gains = mapChannels(
    [0.8 * warmth, -0.5 * tint, -0.8 * warmth],
    (shift) => 2 ** (stops + shift),
  );
  return ([r, g, b]) => {
    const linear = convertRgbToLrgb({ r, g, b });
    const encoded = convertLrgbToRgb({
      r: linear.r * gains[0],
      g: linear.g * gains[1],
      b: linear.b * gains[2],
    });
    return mapChannels([encoded.r, encoded.g, encoded.b], clampUnit);
  };
}

/** Each slider is a monotonic curve, and they are applied in turn, so no setting inverts tones. */
function createSliderCurves(settings: DevelopSettings): Curve[] {
  const shapes: Record<string, Curve> = {
    Dehaze: (x) => -0.12 * (1 - x),
    Contrast2012: (x) => 0.8 * x * (1 - x) * (2 * x - 1),
    Highlights2012: (x) => x ** 3 * (1 - x),
    Shadows2012: (x) => x * (1 - x) ** 3,
    Whites2012: (x) => 0.2 * x ** 3,
    Blacks2012: (x) => 0.12 * (1 - x) ** 4,
    ParametricShadows: (x) => x * (1 - x) ** 6,
    ParametricDarks: (x) => x * (1 - x) ** 2,
    ParametricLights: (x) => x ** 2 * (1 - x),
    ParametricHighlights: (x) => x ** 6 * (1 - x),
  };
  return Object.entries(shapes).flatMap(([key, computeShift]) => {
    const amount = readSlider(settings, key);
    return amount === 0 ? [] : [(value: number) => clampUnit(value + amount * computeShift(value))];
  });
}

/** A natural cubic spline through `coordinates`, which alternate input and output from 0 to 255. */
function createPointCurve(coordinates: string | undefined): Curve {
  if (!coordinates) return (value) => value;
  const points = chunk(coordinates.split(',').map(Number), 2);
  const inputs = points.map(([input = NaN]) => input / 255);
  const outputs = points.map(([, output = NaN]) => output / 255);
  const isAscending = inputs.every((input, index) => index === 0 || input > inputs[index - 1]!);
  if (
    points.length < 2 ||
    points.length > MAX_CURVE_POINT_COUNT ||
    !isAscending ||
    ![...inputs, ...outputs].every(Number.isFinite)
  ) {
    throw new PresetError(
      'preset_malformed',
      `A tone curve needs 2 to ${MAX_CURVE_POINT_COUNT} points with ascending inputs`,
    );
  }
  const spline = new Spline(inputs, outputs);
  return (value) => clampUnit(spline.at(clamp(value, inputs[0]!, inputs.at(-1)!)));
}

export function createToneTransform(settings: DevelopSettings): ColorTransform {
  const curveName = settings.get('ToneCurveName2012') ?? settings.get('ToneCurveName') ?? '';
  const sharedCurves = [
    ...createSliderCurves(settings),
    createPointCurve(
      settings.get('ToneCurvePV2012') ?? settings.get('ToneCurve') ?? NAMED_CURVES.get(curveName),
    ),
  ];
  const channelCurves = ['Red', 'Green', 'Blue'].map((name) => [
    ...sharedCurves,
    createPointCurve(settings.get(`ToneCurvePV2012${name}`)),
  ]);
  return (color) =>
    mapChannels(color, (value, channel) =>
      channelCurves[channel]!.reduce((input, applyCurve) => applyCurve(input), value),
    );
}
