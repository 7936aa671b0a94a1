import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ART, type Look, LOOKS } from '@/constants/categories';
import { RADIUS, SPACE } from '@/constants/theme';

import { CategoryArt } from '../programme/category-art';

const { tile, turn, stride, leastHeight } = ART.mosaic;
const STEP = tile + SPACE.sm;

/** A tilted quilt of the category pictures, which fills whatever room the words leave, if that is enough. */
export function Mosaic(): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const looks = Object.values(LOOKS);
  // One more each way, for the corners that the tilt would leave bare.
  const [columns, rows] = [
    Math.ceil(width / STEP) + 1,
    height < leastHeight ? 0 : Math.ceil(height / STEP) + 1,
  ];
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.window}
    >
      <View style={[styles.quilt, { width: columns * STEP }]}>
        {Array.from({ length: columns * rows }, (_, index) => (
          <View key={index} style={styles.tile}>
            <CategoryArt
              look={
                looks[
                  ((index % columns) + stride * Math.floor(index / columns)) % looks.length
                ] as Look
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACE.lg,
    overflow: 'hidden',
  },
  quilt: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    transform: [{ rotate: turn }],
  },
  tile: { width: tile, height: tile, borderRadius: RADIUS.md, overflow: 'hidden' },
});
