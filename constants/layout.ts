export const gutters = { list: 16, header: 20, form: 24 };

export const gaps = { section: 24, row: 10 };

export const radii = {
  badge: 8,
  iconTile: 10,
  input: 12,
  row: 14,
  card: 16,
  panel: 20,
  sheet: 28,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR = { height: 64, radius: 30, sideMargin: 16, bottomMargin: 8 };

export const FLOATING_SHADOW = '0 6px 24px rgba(4, 32, 17, 0.16)';

export const FADE_DURATION_MS = 180;
