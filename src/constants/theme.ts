export const COLORS = {
  page: '#FAF6F1',
  card: '#FFFFFF',
  line: '#E4DBD5',
  fieldLine: '#8A7F90',
  text: '#27202A',
  quiet: '#62586A',
  accent: '#5B2A6B',
  accentSoft: '#F1E7F4',
  onAccent: '#FFFFFF',
  onAccentQuiet: '#E6D3EC',
  petalOnAccent: '#6C3A7C',
  lapsed: '#625C66',
  petalOnLapsed: '#6F6973',
  flowerHeart: '#F2B84B',
  danger: '#A3201A',
  disabled: '#E9E3E6',
  none: 'transparent',
} as const;

export const TONES = {
  plain: { ink: '#463D4C', fill: '#EEE9EE' },
  accent: { ink: COLORS.accent, fill: COLORS.accentSoft },
  good: { ink: '#1C5B2E', fill: '#E1F1E4' },
  waiting: { ink: '#6B4400', fill: '#FDF0D3' },
  danger: { ink: COLORS.danger, fill: '#FCE7E4' },
} as const;
export type Tone = keyof typeof TONES;

export const BUTTON_COLORS = {
  main: { ink: COLORS.onAccent, fill: COLORS.accent, line: COLORS.accent },
  outline: { ink: COLORS.accent, fill: COLORS.card, line: COLORS.accent },
  link: { ink: COLORS.accent, fill: COLORS.none, line: COLORS.none },
  danger: { ink: COLORS.onAccent, fill: COLORS.danger, line: COLORS.danger },
  disabled: { ink: COLORS.quiet, fill: COLORS.disabled, line: COLORS.disabled },
} as const;

export const TYPE = {
  title: { size: 22, weight: '700' },
  heading: { size: 18, weight: '700' },
  strong: { size: 16, weight: '600' },
  body: { size: 16, weight: '400' },
  label: { size: 14, weight: '600' },
  small: { size: 14, weight: '400' },
  tab: { size: 12, weight: '600' },
  stamp: { size: 12, weight: '400' },
} as const;
export type TypeStyle = keyof typeof TYPE;

/** A browser's default font size, against which the web build's text scales. */
export const WEB_BASE_FONT_SIZE = 16;

/** Left to choose, a browser may take a Grantha font for Tamil, and draw boxes. */
export const WEB_FONT_FAMILY = 'System, "Noto Sans Tamil"';

export const SPACE = { xxs: 2, xs: 4, rowEdge: 6, sm: 8, md: 12, lg: 16, xxl: 32 } as const;

export const RADIUS = { sm: 10, md: 14, lg: 20, round: 999 } as const;

export const SIZE = {
  line: 1,
  strongLine: 2,
  touch: 48,
  button: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  emblem: 64,
  dateLeaf: 56,
  /** Text beside an icon or a leaf moves under it when it would get less than this. */
  textColumn: 150,
  /** The same for a compact row's title, and the fee at its end. */
  rowColumn: 100,
  tabPill: 52,
  textArea: 140,
  /** With its label, this fits above the keyboard of a small phone. Longer text scrolls inside. */
  textAreaTallest: 180,
  composer: 120,
  /** The narrowest that a tile of a grid may be. It grows with her text. */
  tile: 132,
  logo: 32,
  badge: 40,
  bar: 6,
  dot: 20,
  switchWidth: 48,
  cardFlower: 220,
  membershipCard: 190,
  dialog: 480,
  dialogHeight: '90%',
  /** With very large text, a banner and a footer must still leave room for the screen itself. */
  bodyHeight: '30%',
  footerHeight: '55%',
  pinnedHeight: '45%',
  exitWidth: 170,
  bubbleWidth: '88%',
} as const;

export const OPACITY = { pressed: 0.65, backdrop: 0.55, faded: 0.4 } as const;

export const FLOWER = {
  viewBox: '-50 -50 100 100',
  petal: 'M0 -13C-15 -22 -15 -38 0 -47C15 -38 15 -22 0 -13Z',
  angles: [0, 72, 144, 216, 288],
  heartRadius: 8,
} as const;
