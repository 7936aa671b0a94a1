import { createContext, type ReactElement, use, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { API_URL } from '@/constants/app';
import { ART } from '@/constants/categories';
import { OPACITY, RADIUS } from '@/constants/theme';
import { shapeOf } from '@/device/platform';
import { useOnline } from '@/device/status';
import type { Pictured } from '@/types/updates';
import { photoPath, type PhotoSize } from '@contract/pictures';

import { useLook } from '../frames/current-charity';
import { type ArtSize, CategoryArt } from './category-art';

/** False in a list's row that has not yet been on screen, whose photo she may never look at. */
export const HasBeenInView = createContext(true);

function Photo({ pictureId, size }: { pictureId: string; size: PhotoSize }): ReactElement | null {
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailed(false);
  }
  if (!use(HasBeenInView) || hasFailed) return null;
  return (
    <Image
      alt=""
      source={{ uri: API_URL + photoPath(pictureId, size) }}
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface Props {
  listing: Pictured;
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The art is always there, under the photo, so it shows until that has come and if it never does. */
function Picture({ listing, size, faded, style }: Props & { size: ArtSize }): ReactElement {
  const { pictureId } = listing;
  return (
    <View aria-hidden style={[styles.frame, faded && styles.faded, style]}>
      <CategoryArt look={useLook(listing)} size={size} />
      {pictureId !== undefined && (
        <Photo key={pictureId} pictureId={pictureId} size={size === 'cover' ? size : 'thumbnail'} />
      )}
    </View>
  );
}

export function Cover({ style, ...props }: Props): ReactElement {
  return (
    <Picture
      {...props}
      size="cover"
      style={[props.listing.pictureId ? styles.photo : styles.cover, style]}
    />
  );
}

export function Thumbnail({
  size = 'thumbnail',
  ...props
}: Props & { size?: 'thumbnail' | 'row' }): ReactElement {
  return <Picture {...props} size={size} style={styles[size]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md },
  faded: { opacity: OPACITY.faded },
  cover: { height: ART.cover.height },
  photo: shapeOf(ART.photoRatio),
  row: { width: ART.row.size, height: ART.row.size, borderRadius: RADIUS.sm },
  thumbnail: { width: ART.thumbnail.size, height: ART.thumbnail.size, borderRadius: RADIUS.sm },
});
