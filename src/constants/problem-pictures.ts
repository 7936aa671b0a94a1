import type { Problem } from '@contract/problems';

import { type Tint, TINTS } from './categories';
import {
  arm,
  at,
  BANKNOTE,
  box,
  BROOM,
  FIST,
  SMIRKING,
  STERN,
  CROSS,
  disc,
  DROP,
  FACES,
  fill,
  hand,
  head,
  line,
  other,
  PAINT,
  type Shape,
  SUITCASE,
  woman,
} from './problem-figures';

const { skin, dress, slate, slateDark, slateLight, paper, alarm, gold, wood, green, water } = PAINT;
const { otherSleeve } = PAINT;

const IMPACT = 'M27 14l7 10l9-5l-1 11l11 4l-11 5l2 9l-10-4l-8 8l-3-11l-13-3l10-7l-7-11l12 3z';

/** Problems that could be mistaken for each other have different tints. */
export const PROBLEM_PICTURES: Record<Problem, { tint: Tint; shapes: Shape[] }> = {
  NotPaid: {
    tint: TINTS.leaf,
    shapes: [
      woman(26, 46, FACES.worried),
      arm(36, 67, '7 12', '16 -1'),
      line(skin, 5, 'M59 78q9 5 18-1'),
      line(skin, 3, 'M61 77l6-4'),
      at(64, 27, BANKNOTE, 1.15, -8),
      at(69, 46, CROSS, 1.15),
    ],
  },
  NoRestDay: {
    tint: TINTS.sky,
    shapes: [
      box(paper, 32, 11, 59, 74, 6),
      fill(alarm, 'M32 25v-8q0-6 6-6h47q6 0 6 6v8'),
      line(slateDark, 3.5, 'M46 7v9M77 7v9'),
      ...[36, 53.5, 71].flatMap((x) =>
        [28, 46.5, 65].map((y) =>
          at(x, y, [box(TINTS.sky.fill, 0, 0, 16, 17, 2), at(7.5, 10, BROOM, 0.39, 25)]),
        ),
      ),
      woman(23, 54, FACES.weary, -8),
    ],
  },
  Overwork: {
    tint: TINTS.iris,
    shapes: [
      fill(gold, 'M18 7a11 11 0 1 0 11 15a9.5 9.5 0 0 1-11-15'),
      disc(slateDark, 75, 20, 13),
      disc(paper, 75, 20, 10.5),
      line(slateDark, 2.2, 'M75 13v7l-5-3'),
      woman(46, 46, FACES.weary, -14),
      at(17, 73, BROOM, 1.1, 6),
      arm(36, 68, '-7 6', '-10 -11'),
      arm(56, 68, '7 13', '13 -1'),
      ...[70, 62, 54, 46].map((y, i) =>
        at(
          77 + (i % 2) * 2,
          y,
          [fill(i % 2 ? water : paper, 'M-12 0h24q-2 7-7 7h-10q-5 0-7-7')],
          1,
          i * -2,
        ),
      ),
      at(28, 38, DROP),
      at(61, 37, DROP),
    ],
  },
  Debt: {
    tint: TINTS.marigold,
    shapes: [
      fill(paper, 'M35 6h27v56l-4.5-4l-4.5 4l-4.5-4l-4.5 4l-4.5-4l-4.5 4'),
      ...[14, 24, 34, 44].flatMap((y) => [
        at(43, y, BANKNOTE, 0.28),
        line(alarm, 2.5, `M53 ${y}h5`),
      ]),
      line(alarm, 3, 'M39 53h19'),
      other(74, 44),
      woman(23, 48, FACES.worried, -12),
      line(otherSleeve, 8, 'M81 67l-1 15l-11 3'),
      at(63, 85, hand(slateLight), 1, -85),
      at(50, 74, BANKNOTE, 0.68, 8),
      arm(16, 71, '3 12', '17 -7'),
      disc(skin, 37, 75, 4),
    ],
  },
  WantToLeave: {
    tint: TINTS.lagoon,
    shapes: [
      disc(paper, 43, 73, 2.2),
      disc(paper, 51, 67, 3.5),
      ...[44, 60, 76].flatMap((x) => [disc(paper, x, 23, 16), disc(paper, x, 44, 16)]),
      fill(alarm, 'M31 25l13-12l13 12'),
      box(gold, 34, 25, 20, 26, 1),
      fill(slateDark, 'M39 31h10v20H39'),
      line(slateDark, 3.5, 'M68 41l-3 12h2M72 41l5 12h2'),
      fill(dress, 'M67 27h6l4 17H63'),
      at(71, 21, head([]), 0.45),
      line(skin, 2.5, 'M66 30l-7 10'),
      at(58, 41, SUITCASE, 0.62),
      line(green, 3.5, 'M78 34h9M83 29l5 5l-5 5'),
      woman(24, 64, FACES.worried, 8),
    ],
  },
  SentHome: {
    tint: TINTS.sky,
    shapes: [
      at(
        26,
        20,
        [
          fill(
            TINTS.sky.ink,
            'M-21 0q1-3 7-3h8L5-17h5L4-3h10l4-6h4L19 0l3 9h-4l-4-6H4l6 14H5L-6 3h-8q-6 0-7-3',
          ),
        ],
        0.85,
        20,
      ),
      other(73, 40),
      line(otherSleeve, 8, 'M64 60L54 48'),
      disc(slateLight, 51, 44, 4.7),
      line(slateLight, 3, 'M49 43l-6-7'),
      woman(25, 61, FACES.crying, -8),
      at(49, 75, SUITCASE),
    ],
  },
  Shouted: {
    tint: TINTS.marigold,
    shapes: [
      other(73, 36, [...STERN, disc(slateDark, -4, 7, 3.8)]),
      fill(
        paper,
        'M62 43L50 34l-5 6l-5-6l-9 3l-1-7l-12-1l5-7l-7-7l11-1l1-8l9 4l6-6l4 7l10-2l-2 9l6 4l-7 6',
      ),
      line(alarm, 3.5, 'M30 14l2 8m1.4 6v.1M40 12v10m0 6v.1M50 14l-2 8m-1.4 6v.1'),
      woman(29, 60, FACES.wincing),
      arm(19, 81, '-8 1', '4 -15'),
      arm(39, 81, '8 1', '-4 -15'),
      box(skin, 13, 56, 6, 12),
      box(skin, 39, 56, 6, 12),
    ],
  },
  Hurt: {
    tint: TINTS.coral,
    shapes: [
      fill(paper, IMPACT),
      line(alarm, 2.2, IMPACT),
      other(73, 48),
      line(otherSleeve, 8, 'M64 67L56 46L50 31'),
      at(46, 26, FIST, 1.25, -50),
      line(slateDark, 2, 'M55 13q7 2 10 9M62 8q7 3 10 10'),
      woman(25, 61, FACES.wincing, -16),
      arm(35, 82, '11 -6', '-2 -13'),
      at(43, 59, hand(skin), 0.75, -10),
    ],
  },
  Touched: {
    tint: TINTS.rose,
    shapes: [
      other(67, 27, SMIRKING),
      line(otherSleeve, 8, 'M56 49L24 62'),
      woman(37, 46, FACES.wincing, -24),
      arm(26, 73, '0 16', '18 -13'),
      arm(49, 74, '0 15', '-18 -12'),
      disc(skin, 31, 77, 3.6),
      disc(skin, 44, 76, 3.6),
      at(21, 66, hand(slateLight), 1, 130),
      line(otherSleeve, 8, 'M76 51l1 16h-14'),
      at(55, 66, hand(slateLight), 1.1, -95),
      at(18, 18, CROSS, 1.1),
    ],
  },
  LockedIn: {
    tint: TINTS.iris,
    shapes: [
      box(wood, 68, 12, 9, 18, 1),
      fill(paper, 'M11 36L48 12L85 36V89H11'),
      fill(alarm, 'M4 39L48 8L92 39'),
      box(wood, 15, 43, 35, 39, 2),
      fill(TINTS.sky.fill, 'M17.5 45.5h30v34h-30'),
      fill(dress, 'M21 79.5q0-8 11.5-8t11.5 8'),
      at(32.5, 62, head(FACES.worried), 0.85),
      line(skin, 4.5, 'M21 73v4M44 73v4'),
      box(wood, 54, 43, 27, 46, 2),
      line(slateDark, 3.5, 'M62 64v-6a6 6 0 0 1 12 0v6'),
      box(gold, 57, 63, 22, 19, 4),
      disc(slateDark, 68, 70, 3),
      line(slateDark, 2.5, 'M68 71v6'),
    ],
  },
  PapersKept: {
    tint: TINTS.lagoon,
    shapes: [
      other(72, 31),
      at(
        66,
        66,
        [
          box(TINTS.rose.ink, -15, -20, 30, 40),
          line(gold, 1.5, 'M0-13a9 9 0 1 0 .01 0M0-13q-8 9 0 18q8-9 0-18M-9-4H9M-7 11H7M-4 15H4'),
        ],
        1,
        -8,
      ),
      line(otherSleeve, 8, 'M82 53l4 21l-3 6'),
      at(78, 80, FIST, 0.85, -75),
      woman(24, 48, FACES.worried, 8),
      arm(30, 70, '3 12', '8 -5'),
      at(43, 74, hand(skin), 0.7, 40),
    ],
  },
  NoFood: {
    tint: TINTS.coral,
    shapes: [
      woman(26, 44, FACES.worried, 8),
      arm(16, 66, '-2 14', '13 1'),
      disc(skin, 29, 81, 4),
      fill(paper, 'M50 28C52 6 80 6 82 28'),
      line(wood, 1.2, 'M59 22l2-1M66 17h2M71 22l2 1M65 24h1'),
      fill(water, 'M48 27h36q0 11-11 14v2H59v-2q-11-3-11-14'),
      at(79, 42, CROSS),
      fill(water, 'M46 69h42q0 13-13 17v3H59v-3q-13-4-13-17'),
      fill(paper, 'M46 69a21 8 0 1 0 42 0a21 8 0 1 0-42 0'),
      line(water, 2, 'M47 69a20 8 0 1 0 40 0a20 8 0 1 0-40 0M58 76q9-6 18 0'),
    ],
  },
  Sick: {
    tint: TINTS.leaf,
    shapes: [
      box(wood, 7, 34, 6, 54),
      box(wood, 83, 62, 6, 26),
      box(paper, 13, 38, 40, 34, 9),
      line(dress, 20, 'M43 68h14'),
      at(33, 50, [...head(FACES.weary), box(TINTS.sky.pattern, -10, -9, 20, 7.5)], 1.15, -20),
      fill(water, 'M13 81v-8q30 2 38-15q32-4 32 12v11'),
      at(
        70,
        31,
        [
          line(paper, 11, 'M0-17V10'),
          disc(paper, 0, 13, 8.5),
          line(alarm, 4, 'M0-14V10'),
          disc(alarm, 0, 13, 5.5),
        ],
        1,
        20,
      ),
    ],
  },
  Sad: {
    tint: TINTS.sky,
    shapes: [
      fill(slate, 'M60 29a7 7 0 0 1 0-14a11 11 0 0 1 20-2a8 8 0 0 1 2 16'),
      at(68, 38, DROP),
      at(82, 38, DROP),
      at(75, 49, DROP),
      fill(dress, 'M16 96q0-22 22-22t23 22'),
      fill(skin, 'M32 68v7q6 8 12 0v-7'),
      at(37, 51, head(FACES.crying), 1.65, -8),
    ],
  },
};
