import type { ReactElement } from 'react';

import { Bell } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Button, ButtonRow } from '../basics/button';
import { Callout } from '../basics/callout';
import { Text } from '../basics/text';

interface Props {
  title: string;
  /** What they will and will not show. */
  body: string;
  onYes(): void;
  onNo(): void;
}

/** Gives the reason before the phone asks, since the phone asks only once. */
export function PushOffer({ title, body, onYes, onNo }: Props): ReactElement {
  const t = useT();
  return (
    <Callout tone="plain" icon={Bell} text={title}>
      <Text>{body}</Text>
      <ButtonRow>
        <Button look="outline" label={t('pushYes')} onPress={onYes} />
        <Button look="link" label={t('pushNo')} onPress={onNo} />
      </ButtonRow>
    </Callout>
  );
}
