import { type ReactElement, useState } from 'react';

import { useProfile } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { submitWith } from '@/api/forms';
import { type KnownMembership, useApply, useCharityToday, useMembership } from '@/api/membership';
import { MembershipCard } from '@/components/account/membership-card';
import { MembershipFee } from '@/components/account/membership-fee';
import { PhoneReminder } from '@/components/account/phone-reminder';
import { WriteButton } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Card } from '@/components/basics/card';
import { Glyph } from '@/components/basics/glyph';
import { Row } from '@/components/basics/layout';
import { Loaded } from '@/components/basics/loaded';
import { MembershipChip } from '@/components/basics/status-chips';
import { Heading, Text } from '@/components/basics/text';
import { FormScreen } from '@/components/forms/form-screen';
import { Screen } from '@/components/frames/screen';
import { Check, Hourglass } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { useFormat } from '@/i18n/format';
import { useLanguage, useT } from '@/i18n/translate';
import { canApply, hasTerm, type MembershipStatus, renewalOpensOn } from '@contract/membership';
import { NOTICES } from '@contract/notice-kinds';

import { useSeen } from '../notices/use-seen';
import { ApplicationFields, useApplicationForm } from './application-form';

function Benefits(): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const all = useCharity()?.benefits;
  const benefits = all?.[language]?.length ? all[language] : all?.en;
  if (!benefits?.length) return null;
  return (
    <Card>
      <Heading>{t('benefits')}</Heading>
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Glyph icon={Check} />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** Beside an expired card, the reason is that of a rejected renewal or of an ending. */
function Reason({ status, reason }: { status: MembershipStatus; reason: string }): ReactElement {
  const t = useT();
  const hasCard = hasTerm(status);
  const heading = status === 'Active' ? 'renewalRejected' : 'staffNote';
  return (
    <Callout tone={hasCard ? 'waiting' : 'danger'} text={t(hasCard ? heading : 'rejectedBecause')}>
      <Text>{reason}</Text>
    </Callout>
  );
}

function Standing({ membership }: { membership: KnownMembership }): ReactElement {
  useSeen(({ kind }) => NOTICES[kind].screen === 'membership');
  const t = useT();
  const format = useFormat();
  const profile = useProfile();
  const today = useCharityToday();
  const { status, memberNo, expiresAt, renewalPending, rejectReason } = membership;
  const renewFrom = status === 'Active' && expiresAt && renewalOpensOn(expiresAt);
  return (
    <>
      {status !== 'Expired' && (
        <Row>
          <MembershipChip status={status} />
        </Row>
      )}
      {hasTerm(status) && memberNo && expiresAt && (
        <MembershipCard
          isExpired={status === 'Expired'}
          holder={profile.data?.fullName ?? ''}
          memberNo={memberNo}
          expiresAt={expiresAt}
        />
      )}
      <PhoneReminder profile={profile.data} />
      {(status === 'Pending' || renewalPending) && (
        <Callout
          tone="waiting"
          icon={Hourglass}
          text={t(renewalPending ? 'renewalPending' : 'applicationPending')}
          spoken
        />
      )}
      {rejectReason && <Reason status={status} reason={rejectReason} />}
      {(status === 'Pending' || renewalPending || canApply(membership, today)) && <MembershipFee />}
      <Benefits />
      {renewFrom && today < renewFrom && (
        <Text color={COLORS.quiet}>{t('renewFrom', { date: format.date(renewFrom) })}</Text>
      )}
    </>
  );
}

export function MembershipScreen(): ReactElement {
  const t = useT();
  const remote = useMembership();
  const today = useCharityToday();
  const profile = useProfile();
  const apply = useApply();
  const form = useApplicationForm(remote.data);
  const [hasOpenedForm, setOpenedForm] = useState(false);

  const membership = remote.data;
  const mayApply = membership !== undefined && canApply(membership, today);
  const showsForm = mayApply && (membership.status === 'None' || hasOpenedForm);
  const isRenewal = membership !== undefined && hasTerm(membership.status);
  const openForm = (): void => {
    apply.reset();
    form.reset(undefined, { keepDirtyValues: false });
    setOpenedForm(true);
  };
  if (showsForm) {
    const onPress = submitWith(form, apply, () => setOpenedForm(false));
    return (
      <FormScreen
        title={t('membership')}
        control={form.control}
        write={apply}
        button={{ label: t(isRenewal ? 'renew' : 'apply'), onPress }}
        guardsLeaving
      >
        <PhoneReminder profile={profile.data} />
        {membership.status === 'None' && <Benefits />}
        <MembershipFee />
        <ApplicationFields control={form.control} />
      </FormScreen>
    );
  }
  return (
    <Screen
      hasBack
      title={t('membership')}
      onRefresh={remote.refetch}
      footer={
        mayApply && <WriteButton label={t(isRenewal ? 'renew' : 'applyAgain')} onPress={openForm} />
      }
    >
      <Loaded remote={remote}>{(known) => <Standing membership={known} />}</Loaded>
    </Screen>
  );
}
