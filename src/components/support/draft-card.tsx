import type { ReactElement } from 'react';

import { Pencil, TriangleAlert } from '@/constants/icons';
import { Trash } from '@/constants/rare-icons';
import { PROBLEMS_ON_CARD } from '@/constants/support';
import { TONES } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { Problem } from '@contract/problems';

import { Button, ButtonRow } from '../basics/button';
import { Card } from '../basics/card';
import { Chip } from '../basics/chip';
import { ConfirmedAction } from '../basics/confirmed-action';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { ProblemList } from './problem-list';

interface Props {
  draft: { subject: string; problems?: Problem[] };
  onOpen(): void;
  onDiscard(): void;
}

export function DraftCard({ draft, onOpen, onDiscard }: Props): ReactElement {
  const t = useT();
  return (
    <Card style={{ borderColor: TONES.waiting.ink }}>
      {draft.problems?.length ? (
        <ProblemList problems={draft.problems} most={PROBLEMS_ON_CARD} />
      ) : (
        <Text type="heading">{draft.subject.trim() || t('newTicket')}</Text>
      )}
      <Row>
        <Chip icon={TriangleAlert} tone="waiting" label={t('notSent')} />
      </Row>
      <ButtonRow>
        <Button look="outline" icon={Pencil} label={t('finish')} onPress={onOpen} />
        <ConfirmedAction
          trigger={(ask) => <Button look="link" icon={Trash} label={t('discard')} onPress={ask} />}
          title={t('discardTitle')}
          confirmLabel={t('discardConfirm')}
          onConfirm={onDiscard}
          destructive
          worksOffline
        >
          <Text>{t('leaveBody')}</Text>
        </ConfirmedAction>
      </ButtonRow>
    </Card>
  );
}
