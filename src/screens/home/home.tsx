import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfile } from '@/api/accounts';
import { useDrafts } from '@/api/drafts';
import { isChangedIn } from '@/api/her-records';
import { type KnownMembership, useCharityToday, useMembership } from '@/api/membership';
import { useUnreadNews } from '@/api/news';
import { useNotices } from '@/api/notices';
import { usePosts } from '@/api/posts';
import { useSchedule } from '@/api/schedule';
import { useTickets } from '@/api/support';
import { useHasStranded } from '@/api/unsent';
import { InvitationToBook, InvitationToJoin } from '@/components/account/invitations';
import { PhoneReminder } from '@/components/account/phone-reminder';
import { SignInInvitation } from '@/components/account/sign-in-invitation';
import { NewsRow } from '@/components/account/update-row';
import { Column, Row } from '@/components/basics/layout';
import { LinkRow } from '@/components/basics/link-row';
import { Loaded } from '@/components/basics/loaded';
import { Shortcut } from '@/components/basics/shortcut';
import { Heading, Text } from '@/components/basics/text';
import { HomeHeader } from '@/components/frames/home-header';
import { Screen } from '@/components/frames/screen';
import { NextDayOut, ScheduleCard, scheduleKey } from '@/components/programme/schedule-card';
import { HOME_SCHEDULE_ITEMS, HOME_UPDATES } from '@/constants/app';
import {
  BookOpen,
  CalendarClock,
  CalendarDays,
  IdCard,
  Mail,
  MessageCircle,
  Pencil,
} from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useNow } from '@/device/clock';
import { useFormat } from '@/i18n/format';
import { useT } from '@/i18n/translate';
import { openUpdate } from '@/navigation/updates';
import { useSession } from '@/session/store';
import type { Plan } from '@/types/updates';
import { canApply, hasTerm, renewalOpensOn } from '@contract/membership';
import type { Update } from '@contract/notices';
import { isOn, isUpcoming } from '@contract/schedule';

import { CharityNews } from './charity-news';
import { Suggestions } from './suggestions';
import { Waitlists } from './waitlists';

function Shortcuts(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const open = (screen: 'Activities' | 'Courses' | 'Support') => () =>
    navigation.navigate('Tabs', { screen });
  return (
    <Row wrap gap="xs">
      <Shortcut icon={CalendarDays} label={t('activities')} onPress={open('Activities')} />
      <Shortcut icon={BookOpen} label={t('courses')} onPress={open('Courses')} />
      <Shortcut icon={MessageCircle} label={t('support')} onPress={open('Support')} />
    </Row>
  );
}

interface ComingUpProps {
  schedule: Plan[];
  news: Update[];
  isUnderNews: boolean;
}

/** One that is cancelled, or that she cannot come to, is shown only in a place that no real booking needs. */
function ComingUp({ schedule, news, isUnderNews }: ComingUpProps): ReactElement {
  const now = useNow();
  const chosen = schedule
    .filter((item) => isUpcoming(item, now))
    .sort((a, b) => Number(isOn(b)) - Number(isOn(a)))
    .slice(0, HOME_SCHEDULE_ITEMS);
  if (chosen.length === 0) return <InvitationToBook hasCover={!isUnderNews} />;
  return (
    <Column gap="sm">
      {chosen.map((item, index) => {
        const shown = { item, isChanged: isChangedIn(news, item) };
        return index === 0 && isOn(item) ? (
          <NextDayOut key={scheduleKey(item)} {...shown} hasCover={!isUnderNews} />
        ) : (
          <ScheduleCard key={scheduleKey(item)} {...shown} showsDay />
        );
      })}
    </Column>
  );
}

function Renewal({ membership }: { membership: KnownMembership }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useCharityToday();
  const { status, expiresAt, renewalPending } = membership;
  if (!hasTerm(status) || !expiresAt || renewalPending) return null;
  return canApply(membership, today) ? (
    <LinkRow
      icon={IdCard}
      label={t('noticeRenewal')}
      onPress={() => navigation.navigate('Membership')}
    />
  ) : (
    <Text type="small" color={COLORS.quiet} centered>
      {`${t('membership')}: ${t('renewFrom', { date: format.date(renewalOpensOn(expiresAt)) })}`}
    </Text>
  );
}

function UnsentReminder(): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const hasDrafts = useDrafts().length > 0;
  if (!useHasStranded() && !hasDrafts) return null;
  return (
    <LinkRow
      icon={Pencil}
      label={t('unsentReminder')}
      isNew
      onPress={() => navigation.navigate('Tabs', { screen: 'Support' })}
    />
  );
}

export function HomeScreen(): ReactElement {
  const now = useNow();
  const t = useT();
  const navigation = useNavigation();
  const { status } = useSession();
  const profile = useProfile();
  const membership = useMembership();
  const schedule = useSchedule();
  const tickets = useTickets();
  const notices = useNotices();
  const posts = usePosts();
  const today = useCharityToday();
  const unread = useUnreadNews(membership.data && { ...membership.data, today });
  const title = profile.data ? t('greeting', { name: profile.data.fullName }) : t('greetingGuest');
  const isMember = membership.data?.status === 'Active';

  if (status !== 'signedIn') {
    return (
      <Screen title={title} onRefresh={posts.refetch}>
        <SignInInvitation />
        <Shortcuts />
        <CharityNews posts={posts.data} />
        <Suggestions schedule={[]} isMember={false} />
      </Screen>
    );
  }

  const leading = unread.slice(0, HOME_UPDATES);
  const replied = tickets.data?.filter(({ unreadForUser }) => unreadForUser > 0) ?? [];
  const otherPosts = posts.data?.filter(({ id }) => !leading.some(({ postId }) => postId === id));
  const isUnderNews = leading.length + replied.length > 0;
  const hasPlans = schedule.data?.some((item) => isOn(item) && isUpcoming(item, now));
  return (
    <Screen
      onRefresh={() =>
        Promise.all(
          [profile, membership, notices, schedule, tickets, posts].map(({ refetch }) => refetch()),
        )
      }
    >
      <HomeHeader greeting={title} status={membership.data?.status} unread={unread.length} />
      {isUnderNews && (
        <Column gap="xs">
          {leading.map((update) => (
            <NewsRow
              key={update.id}
              update={update}
              onPress={() => openUpdate(navigation, update)}
            />
          ))}
          {/* No subject or category: she may be showing Home to her employer. */}
          {replied.map(({ id }) => (
            <LinkRow
              key={id}
              icon={Mail}
              label={t('newReply')}
              isNew
              onPress={() => navigation.navigate('Ticket', { id })}
            />
          ))}
        </Column>
      )}
      <PhoneReminder profile={profile.data} />
      {profile.data?.hasPin === false && <UnsentReminder />}
      <Heading>{t(hasPlans ? 'nextDayOut' : 'comingUp')}</Heading>
      <Loaded remote={schedule}>
        {(items) => <ComingUp schedule={items} news={unread} isUnderNews={isUnderNews} />}
      </Loaded>
      <LinkRow
        icon={CalendarClock}
        label={t('mySchedule')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Schedule' } })
        }
      />
      <Waitlists places={schedule.places} />
      {membership.data?.status === 'None' && <InvitationToJoin />}
      <Shortcuts />
      <CharityNews posts={otherPosts} />
      <Suggestions schedule={schedule.data} isMember={isMember} />
      {membership.data && <Renewal membership={membership.data} />}
    </Screen>
  );
}
