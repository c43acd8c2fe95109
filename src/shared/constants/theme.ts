export const colors = {
  page: '#07111F',
  field: '#101E33',
  card: '#14294A',
  panel: 'rgba(0, 8, 20, 0.96)',
  scrim: 'rgba(0, 4, 10, 0.72)',
  divider: '#22375A',
  /** The outline of a control: 3:1 against page, field and card. */
  outline: '#6379A0',
  accent: '#00BFFF',
  accentFill: '#073A57',
  edge: '#00F7FF',
  onAccent: '#00121F',
  text: '#FFFFFF',
  secondary: '#AAAACC',
  danger: '#FF3B30',
  /** `danger` is under 4.5:1 as text on a card, and under white text. */
  dangerText: '#FF8F87',
  dangerFill: '#B3120A',
  dangerPanel: 'rgba(92, 8, 6, 0.96)',
  caution: '#FF9500',
  good: '#4CFF91',
  route: '#13BDFF',
  routeCasing: '#002A54',
  routeOther: '#8296B4',
} as const;
export type Color = keyof typeof colors;

export const mapColors = {
  day: {
    land: '#E9EEF2',
    water: '#B4D9F2',
    street: '#FFFFFF',
    mainRoad: '#FFE2A0',
    casing: '#C3CED9',
    label: '#33445A',
  },
  night: {
    land: '#0B1524',
    water: '#06233D',
    street: '#22344D',
    mainRoad: '#4A6285',
    casing: '#060D18',
    label: '#B9C7DC',
  },
} as const;

/** The inks of the signs and vehicles that we draw. */
export const paint = {
  white: '#FFFFFF',
  black: '#111418',
  red: '#E11B22',
  blue: '#0B57C2',
  yellow: '#FFD200',
  green: '#0B8F4D',
  orange: '#FF9500',
  cyan: '#00BFFF',
  deepCyan: '#0086C3',
  navy: '#04142B',
  glass: '#0B2A4A',
  silver: '#DCE7F3',
  steel: '#8296B4',
} as const;

export const space = {
  xs: 4,
  sm: 8,
  /** Inside the panels over a map, where every point of width counts. */
  gutter: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radius = { tag: 8, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touch: 48,
  primaryTouch: 56,
  edge: 1.5,
  /** The widest that a page, sheet or dialog grows in landscape. */
  column: 560,
} as const;

export const shadows = {
  panel: '0 2px 10px rgba(0, 8, 20, 0.35)',
  glow: '0 0 14px rgba(0, 247, 255, 0.35)',
} as const;

/** PostScript names, which iOS resolves; Android's font files are named after them. */
export const fonts = {
  regular: 'BeVietnamPro-Regular',
  semiBold: 'BeVietnamPro-SemiBold',
  extraBold: 'BeVietnamPro-ExtraBold',
  icons: 'MaterialDesignIcons',
} as const;

/** Lines are at least 1.35 times the size, so that stacked diacritics are never clipped. */
export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 33 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const;
