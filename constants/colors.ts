export const lightColors = {
  page: '#FFFFFF',
  surface: '#F4FAF6',
  card: '#E8F5EE',
  /** The tab bar, sheets and banners. */
  raised: '#FFFFFF',
  border: '#C8E4D4',
  strongBorder: '#B0D4C0',
  text: '#0A1F12',
  secondaryText: '#3D6B50',
  mutedText: '#4F715D',
  /** Routes, charts and marks. Green text uses `accent`. */
  brand: '#00A85E',
  accent: '#007542',
  buttonFill: '#00884C',
  buttonLabel: '#FFFFFF',
  pace: '#C23400',
  distance: '#256BB4',
  record: '#8C6300',
  danger: '#CC2222',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#000000',
  surface: '#0F0F0F',
  card: '#1A1A1A',
  raised: '#141414',
  border: '#1F1F1F',
  strongBorder: '#2A2A2A',
  text: '#F0FFF4',
  secondaryText: '#8FAF97',
  mutedText: '#628B73',
  brand: '#00A85E',
  accent: '#00A85E',
  buttonFill: '#00A85E',
  buttonLabel: '#000000',
  pace: '#FF6B35',
  distance: '#4DA6FF',
  record: '#FFB800',
  danger: '#FF4444',
};

/** The same in both themes: artwork, and whatever is drawn over a photo. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  darkestGreen: '#06140C',
  darkGreen: '#0B3A24',
  brightGreen: '#2EE68F',
  gold: '#FFB800',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

/** The gradients of hero cards and badges, each with the bright colour that is drawn on it. */
export const heroTones = {
  green: {
    start: fixedColors.darkGreen,
    end: fixedColors.darkestGreen,
    highlight: fixedColors.brightGreen,
  },
  blue: { start: '#0E3A6B', end: '#050F1F', highlight: darkColors.distance },
  gold: { start: '#573C00', end: '#171000', highlight: darkColors.record },
  orange: { start: '#6E2004', end: '#1A0702', highlight: darkColors.pace },
};

export type HeroTone = keyof typeof heroTones;

/** Returns the six-digit `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** The fill and border of an element tinted with `hexColor`. */
export function createTint(hexColor: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: applyOpacity(hexColor, 0.07),
    borderColor: applyOpacity(hexColor, 0.3),
  };
}
