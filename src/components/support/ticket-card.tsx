import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Mail, TriangleAlert } from '@/constants/icons';
import { PROBLEMS_ON_CARD } from '@/constants/support';
import { TICKET_PICTURES } from '@/constants/ticket-pictures';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import type { TicketSummary } from '@contract/support';

import { Card } from '../basics/card';
import { Chip } from '../basics/chip';
import { Column, Row } from '../basics/layout';
import { TicketChips } from '../basics/status-chips';
import { Text } from '../basics/text';
import { SmallPicture } from '../programme/category-art';
import { ProblemList } from './problem-list';

export function TicketCard({
  ticket,
  hasUnsent,
}: {
  ticket: TicketSummary;
  hasUnsent: boolean;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Ticket', { id: ticket.id })}>
      <Column gap="xxs">
        {ticket.problems ? (
          <ProblemList problems={ticket.problems} most={PROBLEMS_ON_CARD} />
        ) : (
          <>
            <Row>
              <SmallPicture {...TICKET_PICTURES[ticket.category]} />
              <Text type="heading">{ticket.subject}</Text>
            </Row>
            <Text type="small" color={COLORS.quiet}>
              {t(`category${ticket.category}`)}
            </Text>
          </>
        )}
        <Text type="small" color={COLORS.quiet}>
          {t('updated', { time: format.dayAndTime(ticket.updatedAt) })}
        </Text>
      </Column>
      <Row wrap gap="xs">
        {ticket.unreadForUser > 0 && (
          <Chip icon={Mail} tone="accent" label={t('unread', { count: ticket.unreadForUser })} />
        )}
        {hasUnsent && <Chip icon={TriangleAlert} tone="waiting" label={t('notSent')} />}
        <TicketChips ticket={ticket} />
      </Row>
    </Card>
  );
}
