import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { ART, type Look, PATTERN_TILE, type Tint } from '@/constants/categories';
import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SPACE } from '@/constants/theme';

import { Glyph } from '../basics/glyph';

function Ground({ look }: { look: Look }): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={PATTERN_TILE} height={PATTERN_TILE} patternUnits="userSpaceOnUse">
          <Path
            d={look.pattern}
            fill="none"
            stroke={look.tint.pattern}
            strokeWidth={ART.patternLine}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

function Disc({
  icon,
  color,
  disc,
  size,
  lift = 0,
}: {
  icon: Icon;
  color: string;
  disc: number;
  size: number;
  lift?: number;
}): ReactElement {
  return (
    <View style={[styles.disc, { width: disc, height: disc, top: -lift }]}>
      <Glyph icon={icon} color={color} size={size} />
    </View>
  );
}

export type ArtSize = 'cover' | 'thumbnail' | 'row';

/** Fills its parent. Drawn as vectors, so it costs no data and needs no signal. */
export function CategoryArt({
  look,
  size = 'thumbnail',
}: {
  look: Look;
  size?: ArtSize;
}): ReactElement {
  const [main, left, right] = look.icons;
  const { disc, icon } = ART[size];
  const isCover = size === 'cover';
  const { sideDisc, sideIcon, sideOffset } = ART.cover;
  const color = look.tint.ink;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.art, { backgroundColor: look.tint.fill }]}
    >
      <Ground look={look} />
      {isCover && (
        <Disc icon={left} color={color} disc={sideDisc} size={sideIcon} lift={-sideOffset} />
      )}
      <Disc icon={main} color={color} disc={disc} size={icon} />
      {isCover && (
        <Disc icon={right} color={color} disc={sideDisc} size={sideIcon} lift={sideOffset} />
      )}
    </View>
  );
}

export function SmallPicture({ icon, tint }: { icon: Icon; tint: Tint }): ReactElement {
  return (
    <View style={[styles.disc, styles.small, { backgroundColor: tint.fill }]}>
      <Glyph icon={icon} color={tint.ink} size={ART.small.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  small: { width: ART.small.size, height: ART.small.size },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.card,
  },
});
