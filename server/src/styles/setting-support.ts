import { partition, startCase, uniq } from 'es-toolkit';
import type { DevelopSettings } from './develop-settings.js';

const NEUTRAL_VALUE = /^([+-]?0*(\.0*)?|false|linear|as shot|embedded|color|0, ?0,255, ?255)$/i;

const RENDERED_KEYS = [
  /^(Exposure|Clarity)(2012)?$/,
  /^(Contrast|Highlights|Shadows|Whites|Blacks)2012$/,
  /^(Vibrance|Saturation|Dehaze|Sharpness|ConvertToGrayscale|Treatment|PostCropVignetteAmount)$/,
  /^Incremental(Temperature|Tint)$/,
  /^(Hue|Saturation|Luminance)Adjustment/,
  /^(ToneCurve|Parametric|GrayMixer|SplitToning|ColorGrade)/,
];

/** Descriptions of the file, and parameters that do nothing without another setting. */
const PASSIVE_KEYS = [
  /^(Supports|Requires|Has|Enable|Override|Show|Toggle)[A-Z]/,
  /(Version|Digest|UUID|FileName|Restriction)$/,
  /^((Short|Sort)?Name|Group|Cluster|Description|Copyright|ContactInfo|PresetType|AlreadyApplied)$/,
  /^(Parametric\w+Split|(SplitToning|ColorGrade)\w*(Hue|Balance|Blending))$/,
  /^(Sharpen(Radius|Detail)|(PostCrop)?Vignette(Midpoint|Feather|Style)|CurveRefineSaturation)$/,
  /^(Grain(Size|Frequency|Roughness|Seed)|\w+NoiseReduction\w+|Defringe\w+Hue(Hi|Lo))$/,
  /^(PerspectiveScale|LensProfile(?!Enable)|Upright|Crop(Right|Bottom))/,
];

/** The names that photographers know, for settings that are not rendered. The first match applies. */
const IGNORED_SETTING_LABELS: [RegExp, string][] = [
  [/^(CameraProfile|Look)/, 'Profile'],
  [/^(WhiteBalance|Temperature|Tint)$/, 'RAW white balance'],
  [/^(Lens|AutoLateralCA|ChromaticAberration|Defringe|VignetteAmount)/, 'Lens corrections'],
  [/^Auto/, 'Auto settings'],
  [/^Grain/, 'Grain'],
  [/NoiseReduction|^LuminanceSmoothing/, 'Noise reduction'],
  [/Corrections$|^Retouch|^RedEye/, 'Masks and retouching'],
  [/^(Crop|Perspective)/, 'Crop and transform'],
  [/^((Red|Green|Blue)(Hue|Saturation)|ShadowTint)$/, 'Calibration'],
  [
    /^(Brightness|Contrast|FillLight|HighlightRecovery|Shadows)$/,
    'Tone sliders from before Lightroom 4',
  ],
];

/** Sorts the settings that change a photo into those that are rendered and those that are not. */
export function classifySettings(settings: DevelopSettings): {
  renderedKeys: string[];
  ignoredSettings: string[];
} {
  const activeKeys = [...settings]
    .filter(
      ([key, value]) =>
        !NEUTRAL_VALUE.test(value) && !PASSIVE_KEYS.some((pattern) => pattern.test(key)),
    )
    // `Custom` says only that other keys hold the values.
    .filter(([, value]) => value !== 'Custom')
    .map(([key]) => key);
  const [renderedKeys, ignoredKeys] = partition(activeKeys, (key) =>
    RENDERED_KEYS.some((pattern) => pattern.test(key)),
  );
  const labels = ignoredKeys.map(
    (key) => IGNORED_SETTING_LABELS.find(([pattern]) => pattern.test(key))?.[1] ?? startCase(key),
  );
  return { renderedKeys, ignoredSettings: uniq(labels).sort() };
}
