import type { ReactElement } from 'react';
import { encode } from 'uqr';

/** The blank edge that a reader needs, in modules. */
const QUIET_ZONE = 4;

interface Qr {
  size: number;
  path: string;
}

/** Apart from drawing it, so that a page of hundreds can let other requests in between. */
export function qrOf(text: string): Qr {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const rows = data.map((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)]
      .map((run) => `M${run.index} ${y + 0.5}h${run[0].length}`)
      .join(''),
  );
  return { size, path: rows.join('') };
}

export function QrCode({ qr: { size, path }, label }: { qr: Qr; label: string }): ReactElement {
  return (
    <svg
      className="qr"
      viewBox={`0 0 ${size} ${size}`}
      role="img"
      aria-label={label}
      shapeRendering="crispEdges"
    >
      <rect width={size} height={size} fill="#fff" />
      <path d={path} stroke="#000" />
    </svg>
  );
}
