export const colors = {
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  navy: '#133E87',
  amber: '#F0A500',
  card: '#EAF8FF',
  bar: '#A1C6D0',
  track: '#B8E0E7',
  white: '#FFFFFF',
  title: '#000000',
  text: '#333333',
  muted: '#55606A',
  stale: '#6E6E6E',
  good: '#17692E',
  danger: '#C62E2E',
  /** The same red, dark enough to read as small text on the gradient. */
  dangerText: '#AD1F1F',
  notice: '#FFF1CF',
  mapGround: '#E4ECEE',
} as const;

/** All dark enough for a white initial, and none the red of SOS or the grey of stale. */
export const TRACKER_COLORS = {
  purple: '#7B3FA0',
  blue: '#1565C0',
  teal: '#00796B',
  green: '#2E7D32',
  orange: '#B45309',
  pink: '#C2187A',
} as const;

export const radius = {small: 8, card: 10, input: 15} as const;
export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;
export const TOUCH_TARGET = 44;
export const shadow = {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.22)'} as const;
export const pressedLook = {opacity: 0.6} as const;
