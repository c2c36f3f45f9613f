type Rgb = [red: number, green: number, blue: number];

/** The encoding of the channel values to which a platform applies a colour matrix. */
export type ColorSpace = 'sRGB' | 'linearRGB';

export interface CameraStyle {
  name: string;
  saturation: number;
  /** The sRGB colour that a grey of `SHADOW_LEVEL` becomes. */
  shadow: Rgb;
  /** The sRGB colour that a grey of `HIGHLIGHT_LEVEL` becomes. */
  highlight: Rgb;
}

export const SHADOW_LEVEL = 32;
export const HIGHLIGHT_LEVEL = 192;
const LUMINANCE_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];

export const ORIGINAL_STYLE: CameraStyle = {
  name: 'Original',
  saturation: 1,
  shadow: [32, 32, 32],
  highlight: [192, 192, 192],
};

export const CAMERA_STYLES: CameraStyle[] = [
  ORIGINAL_STYLE,
  { name: 'Race day', saturation: 1.35, shadow: [22, 22, 24], highlight: [206, 204, 200] },
  { name: 'Sunrise', saturation: 1.1, shadow: [44, 30, 24], highlight: [222, 194, 152] },
  { name: 'Frost', saturation: 0.75, shadow: [26, 36, 52], highlight: [180, 204, 224] },
  { name: 'Trail', saturation: 0.7, shadow: [30, 44, 34], highlight: [184, 188, 156] },
  { name: 'Cinema', saturation: 0.9, shadow: [10, 42, 54], highlight: [212, 188, 164] },
  { name: 'Film', saturation: 0.72, shadow: [64, 60, 58], highlight: [202, 192, 174] },
  { name: 'Dusk', saturation: 0.95, shadow: [42, 28, 66], highlight: [208, 172, 192] },
  { name: 'Vintage', saturation: 0, shadow: [52, 36, 24], highlight: [214, 190, 154] },
  { name: 'Tarmac', saturation: 0, shadow: [16, 16, 16], highlight: [210, 210, 210] },
];

/** Converts an 8-bit sRGB level to a channel value from 0 to 1. */
export function convertLevel(level: number, colorSpace: ColorSpace): number {
  const value = level / 255;
  if (colorSpace === 'sRGB') return value;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the 4 × 5 values of an `FeColorMatrix`. `intensity` runs from 0, no change, to 1. */
export function buildColorMatrix(
  style: CameraStyle,
  intensity: number,
  colorSpace: ColorSpace,
): number[] {
  const applyIntensity = (neutral: number, styled: number): number =>
    neutral + (styled - neutral) * intensity;
  const saturation = applyIntensity(1, style.saturation);
  const shadowInput = convertLevel(SHADOW_LEVEL, colorSpace);
  const highlightInput = convertLevel(HIGHLIGHT_LEVEL, colorSpace);

  const colorRows = ([0, 1, 2] as const).flatMap((channel) => {
    const shadow = convertLevel(applyIntensity(SHADOW_LEVEL, style.shadow[channel]), colorSpace);
    const highlight = convertLevel(
      applyIntensity(HIGHLIGHT_LEVEL, style.highlight[channel]),
      colorSpace,
    );
    const gain = (highlight - shadow) / (highlightInput - shadowInput);
    const weights = LUMINANCE_WEIGHTS.map(
      (weight, source) =>
        gain * (weight * (1 - saturation) + (source === channel ? saturation : 0)),
    );
    return [...weights, 0, shadow - gain * shadowInput];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}
