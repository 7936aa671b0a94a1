import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Problem } from '@contract/problems';

import { CANVAS, type Shape } from '@/constants/problem-figures';
import { PROBLEM_PICTURES } from '@/constants/problem-pictures';

function draw(shape: Shape, key: number): ReactElement {
  if ('shapes' in shape) {
    return (
      <G key={key} transform={shape.transform}>
        {shape.shapes.map(draw)}
      </G>
    );
  }
  if ('fill' in shape) return <Path key={key} d={shape.d} fill={shape.fill} />;
  return <Path key={key} d={shape.d} fill="none" stroke={shape.stroke} strokeWidth={shape.width} />;
}

/** Hidden from screen readers, so whatever shows it must also name the problem. */
export function ProblemPicture({
  problem,
  size,
}: {
  problem: Problem;
  size: number;
}): ReactElement {
  const { tint, shapes } = PROBLEM_PICTURES[problem];
  const { side, corner } = CANVAS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} rx={corner} fill={tint.fill} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map(draw)}
      </G>
    </Svg>
  );
}
