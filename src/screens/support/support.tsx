import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { discardDraft, useDrafts } from '@/api/drafts';
import { useTickets } from '@/api/support';
import { useHasUnsent } from '@/api/unsent';
import { Button, WriteButton } from '@/components/basics/button';
import { EmptyState } from '@/components/basics/empty-state';
import { Column } from '@/components/basics/layout';
import { ListScreen } from '@/components/frames/list-screen';
import { DraftCard } from '@/components/support/draft-card';
import { BriefHelplines } from '@/components/support/helplines';
import { PicturesLead } from '@/components/support/pictures-lead';
import { TicketCard } from '@/components/support/ticket-card';
import { MessageCircle, Pencil } from '@/constants/icons';
import { Plus } from '@/constants/rare-icons';
import { TICKETS_POLL_MS } from '@/constants/timing';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { TicketSummary } from '@contract/support';

import { AfterClosing } from './after-closing';
import { ForEveryone } from './for-everyone';

function Listed({ ticket }: { ticket: TicketSummary }): ReactElement {
  return <TicketCard ticket={ticket} hasUnsent={useHasUnsent(ticket.id)} />;
}

export function SupportScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const tickets = useTickets(TICKETS_POLL_MS);
  const drafts = useDrafts();

  const openForm = (): void => navigation.navigate('NewTicket');
  return (
    <ListScreen
      title={t('support')}
      list={tickets}
      controls={
        <>
          <Column gap="xs">
            <PicturesLead />
            <BriefHelplines />
          </Column>
          <AfterClosing />
          {drafts.map((draft) => (
            <DraftCard
              key={draft.requestKey}
              draft={draft}
              onOpen={() =>
                navigation.navigate(draft.problems ? 'PictureTicket' : 'NewTicket', {
                  draft: draft.requestKey,
                })
              }
              onDiscard={() => discardDraft(draft.requestKey)}
            />
          ))}
        </>
      }
      empty={drafts.length === 0 && <EmptyState icon={MessageCircle} text={t('noTickets')} />}
      after={<ForEveryone />}
      keyOf={({ id }) => id}
      renderItem={(ticket) => <Listed ticket={ticket} />}
      footer={
        <>
          <WriteButton look="outline" icon={Plus} label={t('newTicket')} onPress={openForm} />
          {/* Writing and the emergency number stay in reach without a connection. */}
          {!isOnline && (
            <Button look="outline" icon={Pencil} label={t('writeDraft')} onPress={openForm} />
          )}
        </>
      }
    />
  );
}
