import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTickets } from '@/api/support';
import { Button, WriteButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { SignInFirst } from '@/components/sign-in-invitation';
import { TicketCard } from '@/components/ticket-card';
import { MessageCircle, Pencil, Plus } from '@/constants/icons';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import { useSession } from '@/session/store';

export function SupportScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const { status } = useSession();
  const isOnline = useOnline();
  const tickets = useTickets();
  if (status !== 'signedIn') return <SignInFirst title={t('support')} />;

  const openForm = (): void => navigation.navigate('NewTicket');
  return (
    <ListScreen
      title={t('support')}
      list={tickets}
      empty={<EmptyState icon={MessageCircle} text={t('noTickets')} />}
      keyOf={({ id }) => id}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      footer={
        <>
          <WriteButton icon={Plus} label={t('newTicket')} onPress={openForm} />
          {/* Her draft and the emergency number stay in reach without a connection. */}
          {!isOnline && (
            <Button look="outline" icon={Pencil} label={t('writeDraft')} onPress={openForm} />
          )}
        </>
      }
    />
  );
}
