import { TINTS } from './categories';
import { COLORS } from './theme';

/** A filled outline, a line, or shapes that move together. Later ones cover earlier ones. */
export type Shape =
  | { d: string; fill: string }
  | { d: string; stroke: string; width: number }
  | { transform: string; shapes: Shape[] };

/** Nothing is clipped, so a shape must keep out of the square's rounded corners. */
export const CANVAS = { side: 96, corner: 14 } as const;

export const PAINT = {
  skin: '#DDA277',
  hair: COLORS.text,
  dress: '#8A3F9E',
  sleeve: TINTS.orchid.ink,
  otherTop: '#3B8C88',
  otherSleeve: '#256663',
  slate: '#667385',
  slateDark: '#414B5A',
  slateLight: '#B4BECB',
  paper: COLORS.card,
  alarm: '#D1352B',
  gold: COLORS.flowerHeart,
  wood: '#A8693A',
  green: '#4C9141',
  water: '#3F8FDB',
};

export const fill = (colour: string, d: string): Shape => ({ d, fill: colour });
export const line = (stroke: string, width: number, d: string): Shape => ({ d, stroke, width });

export const disc = (colour: string, x: number, y: number, r: number): Shape =>
  fill(colour, `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`);

export function box(colour: string, x: number, y: number, w: number, h: number, r = 3): Shape {
  const turn = `a${r} ${r} 0 0 1`;
  return fill(
    colour,
    `M${x + r} ${y}h${w - 2 * r}${turn} ${r} ${r}v${h - 2 * r}${turn} ${-r} ${r}h${2 * r - w}${turn} ${-r} ${-r}v${2 * r - h}${turn} ${r} ${-r}z`,
  );
}

export function at(x: number, y: number, shapes: Shape[], scale = 1, degrees = 0): Shape {
  return { transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`, shapes };
}

const { skin, hair, dress, sleeve, slateDark, slateLight, paper, alarm } = PAINT;

export const DROP = [fill(PAINT.water, 'M0-4Q3 0 3 1.5a3 3 0 0 1-6 0Q-3 0 0-4')];
const EYES = [disc(hair, -4.6, 2.4, 1.4), disc(hair, 4.6, 2.4, 1.4)];
const FROWN = 'M-2.8 8.6q2.8-2.4 5.6 0';
const BROWS = 'M-7-.8l3.8-1.6M7-.8l-3.8-1.6';
const SHUT = 'M-7 2q2.3 2.4 4.6 0M7 2q-2.3 2.4-4.6 0';

export const FACES = {
  worried: [...EYES, line(hair, 1.2, BROWS + FROWN)],
  weary: [line(hair, 1.3, SHUT + FROWN)],
  wincing: [line(hair, 1.3, `M-7 .5l4 2l-4 1.5M7 .5l-4 2l4 1.5${FROWN}`)],
  crying: [
    line(hair, 1.2, BROWS + SHUT + FROWN),
    at(-6.5, 7.5, DROP, 0.7),
    at(6.5, 7.5, DROP, 0.7),
  ],
};

/** Drawn around the middle of her face. */
export const head = (face: Shape[]): Shape[] => [
  disc(hair, 0, -15, 5.5),
  disc(hair, 0, -1.5, 13.2),
  fill(skin, 'M-11 0Q-3-3 0-8.5Q3-3 11 0C12 17-12 17-11 0'),
  ...face,
];

/** From her head, at the point given, down to the picture's lower edge. */
export const woman = (x: number, y: number, face: Shape[], tilt = 0): Shape =>
  at(x, y, [
    fill(dress, `M-5 15Q-14 16-14 26L-15 ${CANVAS.side - y}H15L14 26Q14 16 5 15`),
    fill(skin, 'M-4 8V15q4 6 8 0V8'),
    at(0, 0, head(face), 1, tilt),
  ]);

const STARING = [line(slateDark, 2.6, 'M-7.5 1.5h.1M0 1.5h.1')];
export const SMIRKING = [
  ...STARING,
  line(slateDark, 1.3, 'M-9.5-1.5l4 1M2.5-1.5l-4.5 1M-6 7.5q4 1.5 7-2'),
];
export const STERN = [...STARING, line(slateDark, 1.3, 'M-9.5-2.5l4 1.3M2-2.5l-4 1.3M-5.5 7h4')];

/** The other person, who faces left and could be anyone. */
export const other = (x: number, y: number, face = STERN): Shape =>
  at(x, y, [
    fill(slateDark, 'M-11 6C-20-4-11-15-2-14C12-17 19-2 11 7'),
    fill(PAINT.otherTop, `M-5 14Q-15 16-15 27V${CANVAS.side - y}H14V27Q14 16 5 14`),
    fill(slateLight, 'M-4.5 8v6q4 7 9 0V8'),
    fill(slateLight, 'M-11.5-2Q-9-4-7-8Q0-3 8-2C11 16-14 17-11.5-2'),
    ...face,
  ]);

/** Her arm, from the shoulder at the point given. Each part is a step from the one before. */
export const arm = (x: number, y: number, upper: string, lower: string): Shape =>
  at(x, y, [line(skin, 5.5, `M0 0l${upper}l${lower}`), line(sleeve, 7.5, `M0 0l${upper}`)]);

/** Open, with the fingers up. */
export const hand = (colour: string): Shape[] => [
  box(colour, -5.2, -3, 10.4, 9.5, 4),
  line(colour, 2.5, 'M-3.9 0l-1-7M-1.3 0l-.4-9M1.3 0l.4-8.5M3.9 0l1-6M-3 4l-5.5-4.5'),
];

export const FIST = [
  box(slateLight, -6.5, -5, 13, 12, 4),
  line(slateLight, 3.4, 'M-4.8-5v3M-1.6-6v3M1.6-6v3M4.8-5v3'),
  line(slateDark, 0.9, 'M-3.2-5v3.5M0-5.5v4M3.2-5v3.5M-6 1h6'),
];

export const CROSS = [
  disc(paper, 0, 0, 12),
  disc(alarm, 0, 0, 10),
  line(paper, 3, 'M-4-4l8 8M4-4l-8 8'),
];

export const BANKNOTE = [
  box(PAINT.green, -21, -12, 42, 24),
  fill(TINTS.leaf.pattern, 'M-14-9H14q0 4 4 4V5q-4 0-4 4H-14q0-4-4-4V-5q4 0 4-4'),
  disc(PAINT.green, 0, 0, 6),
  line(PAINT.green, 3, 'M-12 0h.1M12 0h.1'),
];

export const BROOM = [
  line(PAINT.wood, 3, 'M0-26V0'),
  fill(PAINT.gold, 'M-4 0H4Q8 6 9 15H-9Q-8 6-4 0'),
  line(PAINT.wood, 1.3, 'M-4 1.5h8M-3 9l-.6 5.5M3 9l.6 5.5'),
];

export const SUITCASE = [
  line(slateDark, 2, 'M-4 5V0h8v5'),
  box(PAINT.wood, -11, 4, 22, 17),
  fill(PAINT.gold, 'M-7 4h2v17h-2M5 4h2v17h-2'),
];
