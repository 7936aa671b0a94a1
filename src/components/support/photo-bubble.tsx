import { type ReactElement, useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { PHOTO } from '@/constants/support';
import { RADIUS, SPACE } from '@/constants/theme';
import { shapeOf } from '@/device/platform';
import { useT } from '@/i18n/translate';
import type { Media } from '@/types/support';

import { Dialog } from '../basics/dialog';
import { Touchable } from '../basics/touchable';

function Picture({ uri, ratio }: { uri: string; ratio: number }): ReactElement {
  return (
    <View style={shapeOf(ratio)}>
      <Image
        accessibilityLabel={useT()('photo')}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** All of it, however long. A tap enlarges it, and it then also scrolls sideways. */
function Viewer({ uri, onClose }: { uri: string; onClose(): void }): ReactElement {
  const t = useT();
  const [isLarge, setLarge] = useState(false);
  const [ratio, setRatio] = useState<number>(PHOTO.shownRatio);
  useEffect(() => Image.getSize(uri, (width, height) => setRatio(width / height)), [uri]);
  return (
    <Dialog title={t('photo')} onClose={onClose}>
      <ScrollView
        horizontal
        style={styles.edgeToEdge}
        contentContainerStyle={isLarge ? styles.large : styles.fitted}
      >
        <Touchable
          aria-label={t('enlargePhoto')}
          onPress={() => setLarge(!isLarge)}
          style={styles.fitted}
        >
          <Picture uri={uri} ratio={ratio} />
        </Touchable>
      </ScrollView>
    </Dialog>
  );
}

export function TicketPhoto({ photo }: { photo: Media }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const uri = `data:${photo.type};base64,${photo.base64}`;
  return (
    <>
      <Touchable
        aria-label={useT()('openPhoto')}
        onPress={() => setOpen(true)}
        style={styles.frame}
      >
        <Picture uri={uri} ratio={PHOTO.shownRatio} />
      </Touchable>
      {isOpen && <Viewer uri={uri} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.sm },
  edgeToEdge: { flexShrink: 0, marginHorizontal: -SPACE.lg },
  fitted: { width: '100%' },
  large: { width: PHOTO.enlargedWidth },
});
