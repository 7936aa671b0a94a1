import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MessageSquareText, Send } from '@/constants/rare-icons';
import { PHRASE_PICTURES } from '@/constants/ticket-pictures';
import { SPACE } from '@/constants/theme';
import { useOnline } from '@/device/status';
import { usePhraseBook, useT } from '@/i18n/translate';
import { HER_PHRASES, type HerPhrase } from '@contract/phrases';

import { Card } from '../basics/card';
import { Dialog } from '../basics/dialog';
import { Glyph } from '../basics/glyph';
import { IconButton } from '../basics/icon-button';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { SmallPicture } from '../programme/category-art';

/** What she can say at any time, with one tap each. */
export function PhrasePicker({ onSend }: { onSend(phrase: HerPhrase): void }): ReactElement {
  const t = useT();
  const { phrases } = usePhraseBook();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const choose = (phrase: HerPhrase): void => {
    close();
    onSend(phrase);
  };
  return (
    <>
      <IconButton
        icon={MessageSquareText}
        label={t('readyPhrases')}
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('readyPhrases')} onClose={close}>
          <Column gap="xs">
            {HER_PHRASES.map((phrase) => (
              <Card key={phrase} onPress={() => choose(phrase)} style={styles.phrase}>
                <SmallPicture {...PHRASE_PICTURES[phrase]} />
                <Text style={styles.words}>{phrases[phrase]}</Text>
                <Glyph icon={Send} />
              </Card>
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phrase: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
  words: { flex: 1 },
});
