/** Templates are laid out in these units, and scaled to the size at which they are drawn. */
export const ART_CANVAS = { width: 360, height: 640 };

export const ART_EXPORT_SIZE = { width: 1080, height: 1920 };

export const ART_THUMBNAIL_SIZE = { width: 54, height: 96 };

/** A story's own controls cover the top and bottom of the image. */
export const ART_MARGINS = { top: 60, bottom: 60, side: 28 };

export const artFonts = {
  condensed: 'BarlowCondensed_800ExtraBold',
  italic: 'BarlowCondensed_800ExtraBold_Italic',
  serif: 'DMSerifDisplay_400Regular',
};

export const artColors = {
  ink: '#0B0F0D',
  mutedInk: '#565B55',
  paper: '#F6F1E7',
  white: '#FFFFFF',
  mutedWhite: 'rgba(255, 255, 255, 0.84)',
  hairline: 'rgba(255, 255, 255, 0.28)',
  panel: 'rgba(5, 8, 7, 0.8)',
};

/** Each is legible on every gradient, and under `artColors.ink`. */
export const ART_ACCENTS = {
  Green: '#2EE68F',
  Lime: '#D7FF3A',
  Gold: '#FFC83D',
  Coral: '#FF9370',
  Pink: '#FF9AD5',
  Sky: '#6FD3FF',
};

/** From top to bottom. */
export const ART_GRADIENTS = {
  Forest: ['#0B5236', '#082A1B', '#040D08'],
  Ocean: ['#0A4A8C', '#082454', '#030A1C'],
  Dusk: ['#7A1F55', '#37125C', '#0D0824'],
  Ember: ['#7F2508', '#45100C', '#140505'],
  Graphite: ['#34383B', '#17191B', '#050506'],
} as const;
