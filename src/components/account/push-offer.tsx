import type { ReactElement } from 'react';

import { Bell } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Callout } from '../basics/callout';
import { Row } from '../basics/layout';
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
      <Row wrap gap="lg">
        <Button look="outline" label={t('pushYes')} onPress={onYes} />
        <Button look="link" label={t('pushNo')} onPress={onNo} />
      </Row>
    </Callout>
  );
}
