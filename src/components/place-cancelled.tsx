import type { ReactElement } from 'react';

import { Ban } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Callout } from './callout';
import { Text } from './text';

/** Staff took her off something that goes on. */
export function PlaceCancelled({ kind }: { kind: 'Activity' | 'Course' }): ReactElement {
  const t = useT();
  return (
    <Callout tone="danger" icon={Ban} text={t('cancelledByOrganiser')}>
      <Text>{t(`placeCancelled${kind}`)}</Text>
    </Callout>
  );
}
