import type { CategoryPicture } from '@contract/pictures';

import * as icons from './icons';

/** Ink on fill keeps a contrast above 4.5. */
export const TINTS = {
  coral: { ink: '#9A3412', fill: '#FFDCCB', pattern: '#F9BA9D' },
  marigold: { ink: '#744A00', fill: '#FDE7A9', pattern: '#F4CC63' },
  leaf: { ink: '#2F5D16', fill: '#D9EDBF', pattern: '#B3D98A' },
  lagoon: { ink: '#0B5A56', fill: '#C6ECE4', pattern: '#92D6C9' },
  sky: { ink: '#17508C', fill: '#D2E6FA', pattern: '#A3CAF2' },
  iris: { ink: '#433A9A', fill: '#DFDCFA', pattern: '#BFB9F1' },
  orchid: { ink: '#6F2682', fill: '#F0D8F5', pattern: '#DEB0E8' },
  rose: { ink: '#9C1F4C', fill: '#FCD6E1', pattern: '#F5ABC1' },
} as const;
export type Tint = (typeof TINTS)[keyof typeof TINTS];

export const PATTERN_TILE = 24;

/** Each is one tile's outline, after the woven and printed cloths of the region. */
export const PATTERNS = {
  rings:
    'M12 7a5 5 0 1 0 0.01 0M0 -1.5a1.5 1.5 0 1 0 0.01 0M24 -1.5a1.5 1.5 0 1 0 0.01 0M0 22.5a1.5 1.5 0 1 0 0.01 0M24 22.5a1.5 1.5 0 1 0 0.01 0',
  waves: 'M0 6q6 -6 12 0t12 0M0 18q6 -6 12 0t12 0',
  zigzag: 'M0 9l6 -6l6 6l6 -6l6 6M0 21l6 -6l6 6l6 -6l6 6',
  petals: 'M0 12A12 12 0 0 0 12 0A12 12 0 0 0 24 12A12 12 0 0 0 12 24A12 12 0 0 0 0 12',
  diamonds: 'M12 0l12 12l-12 12l-12 -12zM12 9l3 3l-3 3l-3 -3z',
  weave: 'M2 4h8M2 8h8M16 2v8M20 2v8M4 14v8M8 14v8M14 16h8M14 20h8',
} as const;

export interface Look {
  /** The main one, and the two that stand beside it on a cover. */
  icons: [icons.Icon, icons.Icon, icons.Icon];
  tint: Tint;
  pattern: string;
}

export const LOOKS: Record<CategoryPicture, Look> = {
  social: {
    icons: [icons.Users, icons.Coffee, icons.HandHeart],
    tint: TINTS.coral,
    pattern: PATTERNS.rings,
  },
  sport: {
    icons: [icons.Volleyball, icons.Trophy, icons.Footprints],
    tint: TINTS.sky,
    pattern: PATTERNS.zigzag,
  },
  dance: {
    icons: [icons.Music, icons.Drum, icons.Sparkles],
    tint: TINTS.rose,
    pattern: PATTERNS.waves,
  },
  arts: {
    icons: [icons.Palette, icons.Brush, icons.Scissors],
    tint: TINTS.orchid,
    pattern: PATTERNS.petals,
  },
  food: {
    icons: [icons.CookingPot, icons.CakeSlice, icons.Soup],
    tint: TINTS.marigold,
    pattern: PATTERNS.weave,
  },
  health: {
    icons: [icons.HeartPulse, icons.Stethoscope, icons.Apple],
    tint: TINTS.lagoon,
    pattern: PATTERNS.rings,
  },
  outing: {
    icons: [icons.TreePalm, icons.Bus, icons.Sun],
    tint: TINTS.leaf,
    pattern: PATTERNS.waves,
  },
  learning: {
    icons: [icons.BookOpen, icons.Pencil, icons.Lightbulb],
    tint: TINTS.iris,
    pattern: PATTERNS.weave,
  },
  money: {
    icons: [icons.Coins, icons.HandCoins, icons.Landmark],
    tint: TINTS.leaf,
    pattern: PATTERNS.diamonds,
  },
  rights: {
    icons: [icons.Scale, icons.ShieldCheck, icons.FileText],
    tint: TINTS.iris,
    pattern: PATTERNS.diamonds,
  },
  wellbeing: {
    icons: [icons.Smile, icons.Leaf, icons.Sun],
    tint: TINTS.lagoon,
    pattern: PATTERNS.petals,
  },
  celebration: {
    icons: [icons.PartyPopper, icons.Gift, icons.Star],
    tint: TINTS.marigold,
    pattern: PATTERNS.zigzag,
  },
};

/** For a category that has no picture of its own. Its name picks the tint and the pattern. */
export const ANY_CATEGORY_ICONS: Look['icons'] = [icons.Flower2, icons.Sparkles, icons.Leaf];

/** A disc's width, and its icon's. */
export const ART = {
  thumbnail: { size: 76, disc: 48, icon: 28 },
  row: { size: 52, disc: 36, icon: 22 },
  small: { size: 32, icon: 18 },
  cover: { height: 136, disc: 92, icon: 52, sideDisc: 48, sideIcon: 24, sideOffset: 20 },
  /** A photo has these proportions, and the art under it takes them too. */
  photoRatio: 16 / 9,
  patternLine: 1.5,
  stubHoles: 20,
  /** Each row starts `stride` looks after the one above. */
  mosaic: { tile: 76, stride: 5, turn: '-8deg', leastHeight: 56 },
} as const;

/** On Home, while she has booked nothing. */
export const INVITATION_PICTURE = { id: 'invitation', category: 'social' } as const;
