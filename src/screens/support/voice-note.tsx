import { type ReactElement, useState } from 'react';

import { type SoundSource, usePlayer } from '@/api/playing';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { ConfirmDialog } from '@/components/basics/confirm-dialog';
import { Row } from '@/components/basics/layout';
import { Text } from '@/components/basics/text';
import { SmallPicture } from '@/components/programme/category-art';
import { VoicePlayer } from '@/components/support/voice';
import { OUT_LOUD_PICTURE } from '@/constants/ticket-pictures';
import { useT } from '@/i18n/translate';
import { needsReminder, noteReminded } from '@/session/sound';

export function VoiceNote({
  source,
  seconds,
}: {
  source: SoundSource;
  seconds?: number;
}): ReactElement {
  const t = useT();
  const player = usePlayer(source);
  const [isReminding, setReminding] = useState(false);
  return (
    <>
      <VoicePlayer
        seconds={seconds}
        position={player.position}
        isLoading={player.isLoading}
        onPlay={() => (needsReminder() ? setReminding(true) : player.start())}
        onStop={player.stop}
      />
      <ErrorCallout error={player.error ?? null} />
      {player.cannotPlay && <Callout tone="waiting" text={t('cannotPlay')} spoken />}
      {isReminding && (
        <ConfirmDialog
          title={t('othersMayHear')}
          confirmLabel={t('listen')}
          onConfirm={() => {
            noteReminded();
            player.start();
          }}
          onClose={() => setReminding(false)}
          worksOffline
        >
          <Row gap="md">
            <SmallPicture {...OUT_LOUD_PICTURE} />
            <Text>{t('othersMayHearBody')}</Text>
          </Row>
        </ConfirmDialog>
      )}
    </>
  );
}
