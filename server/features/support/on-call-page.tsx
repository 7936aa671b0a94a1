import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { addMs, DAY_MS, type Instant } from '@contract/dates';
import { requiredText } from '@contract/fields';
import type { PushAddress } from '@contract/notices';

import { staffAction, type StaffAction } from '../../backoffice/action';
import { Hidden, Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import type { FormValues } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { List, Section, Tag } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { localTime, showTime, toInputValue } from '../../backoffice/times';
import { nameOf } from '../../backoffice/viewer';
import { type Context, localNow } from '../../platform/context';
import type { AlertPhoneRow } from '../../platform/db/tables';
import { noLongerApplies, parseInput } from '../../platform/errors';
import { CASEWORKER } from '../../platform/http/route-options';
import { NEVER } from '../../platform/jobs/jobs';
import { optional } from '../../platform/optional-field';
import { webPushKeys } from '../../platform/push/web';
import { pushAddressInput } from '../notices/devices';
import { LADDER_MINUTES } from './alerts';
import { type Caseworker, isOnCall, listCaseworkers } from './caseworkers';
import { addPhone, listPhones, removePhone, sendTestAlert, setOnCall } from './on-call';

const PAGE = '/staff/on-call';
const MORNING_HOUR = 9;
const LONGEST_TURN_MS = 92 * DAY_MS;

function showUntil(until: Instant | null | undefined, zone: string): string {
  return until && until !== NEVER ? `until ${showTime(until, zone)}` : 'until further notice';
}

/** Someone with no phone cannot be woken, and so does not count. */
export function OnCallNotice(props: {
  team: Caseworker[];
  ctx: Context;
  hasNoLink?: boolean;
}): ReactElement {
  const { team, ctx, hasNoLink } = props;
  const onCall = team.filter((each) => isOnCall(each, ctx.now()));
  const isCovered = onCall.some(({ phones }) => phones > 0);
  const wait = team.some(({ phones }) => phones > 0)
    ? ` for ${LADDER_MINUTES.everyCaseworker} minutes`
    : '';
  const named = onCall.map(
    (each) =>
      `${nameOf(each)}, ${each.phones > 0 ? showUntil(each.onCallUntil, ctx.charity.timeZone) : 'with no phone for alerts'}`,
  );
  return (
    <p className={isCovered ? 'notice good' : 'notice waiting'}>
      {onCall.length > 0 ? `On call: ${named.join('; ')}.` : 'Nobody is on call.'}{' '}
      {!isCovered && `An urgent message reaches no phone${wait}. `}
      {!hasNoLink && <a href={PAGE}>{isCovered ? 'Change' : 'Go on call'}</a>}
    </p>
  );
}

const BROWSER_MAKERS = {
  google: 'Chrome or Android',
  apple: 'iPhone or Safari',
  mozilla: 'Firefox',
  windows: 'Edge',
};

function PhoneRow({ phone, zone }: { phone: AlertPhoneRow; zone: string }): ReactElement {
  const { token } = JSON.parse(phone.address) as PushAddress;
  const name = Object.entries(BROWSER_MAKERS).find(([maker]) =>
    new URL(token).host.includes(maker),
  )?.[1];
  const { triedAt, failure } = phone;
  return (
    <li>
      <div>
        <strong>{name}</strong>{' '}
        <span data-token={token} hidden>
          <Tag tone="good">This phone</Tag>
        </span>
        <small>
          {`Turned on ${showTime(phone.addedAt, zone)}.`}
          {triedAt &&
            ` The last alert ${failure ? 'failed' : 'was sent'} ${showTime(triedAt, zone)}.`}
        </small>
        {failure && <p className="notice danger">{failure}</p>}
      </div>
      <Form action={`${PAGE}/phones/remove`} button="Turn off" tone="outline">
        <input type="hidden" name="recordId" value={phone.hash} />
      </Form>
    </li>
  );
}

async function phonesSection(ctx: Context, staffId: string): Promise<ReactElement> {
  const phones = await listPhones(ctx.db.read, staffId);
  return (
    <Section title="Your phones">
      <List empty="Alerts are not on for any phone of yours.">
        {phones.map((phone) => (
          <PhoneRow key={phone.hash} phone={phone} zone={ctx.charity.timeZone} />
        ))}
      </List>
      <div className="turn-on" data-push-key={(await webPushKeys(ctx.db)).publicKey} hidden>
        <p className="notice danger" role="alert" hidden />
        <Form action={`${PAGE}/phones`} button="Turn on alerts on this phone">
          {['token', 'p256dh', 'auth'].map((name) => (
            <Hidden key={name} name={name} />
          ))}
        </Form>
      </div>
      <p className="notice turn-on" data-no-push>
        This browser cannot take alerts as it is. On an iPhone, open this page in Safari, and choose
        Share and then Add to Home Screen. Open Back office from the home screen, sign in and come
        back here.
      </p>
      {phones.length > 0 && (
        <Form action={`${PAGE}/test`} button="Send me a test alert" tone="outline">
          <p className="quiet">
            Try it with the phone locked and set as it is at night. Do Not Disturb silences an
            alert.
          </p>
        </Form>
      )}
    </Section>
  );
}

async function onCallPage(ctx: Context, { staff }: FastifyRequest): Promise<ReactElement> {
  const [team, zone] = [await listCaseworkers(ctx.db.read), ctx.charity.timeZone];
  const me = team.find(({ id }) => id === staff?.id);
  const until = me && isOnCall(me, ctx.now()) ? me.onCallUntil : undefined;
  const morning = localNow(ctx)
    .plus({ days: 1, hours: -MORNING_HOUR })
    .set({ hour: MORNING_HOUR, minute: 0 });
  const { repeat, everyCaseworker } = LADDER_MINUTES;
  return (
    <Page
      title="On call"
      back={{ label: 'Tickets', href: '/staff/tickets' }}
      intro={`An urgent message alerts those on call at once, and every ${repeat} minutes until someone takes it. From ${everyCaseworker} minutes it alerts every caseworker.`}
      ownScript="/on-call.js"
    >
      <OnCallNotice team={team} ctx={ctx} hasNoLink />
      <Section title={until ? `You are on call ${showUntil(until, zone)}` : 'You are not on call'}>
        <Form
          action={PAGE}
          button={until ? 'Change the time' : 'Go on call'}
          tone={until ? 'outline' : undefined}
          initial={{
            until:
              until === NEVER ? '' : toInputValue(until ?? morning.toJSDate().toISOString(), zone),
          }}
          otherButtons={
            until && (
              <button className="outline" formAction={`${PAGE}/end`} formNoValidate>
                Go off call
              </button>
            )
          }
        >
          <Input
            name="until"
            label="Until"
            type="datetime-local"
            hint="Leave it empty to stay on call until you go off."
          />
        </Form>
      </Section>
      {await phonesSection(ctx, staff?.id ?? '')}
    </Page>
  );
}

function readUntil(ctx: Context, values: FormValues): Instant {
  const until = localTime(ctx.charity.timeZone)
    .refine((time) => time > ctx.now(), 'This time has passed. Check the day and the year.')
    .refine(
      (time) => time < addMs(ctx.now(), LONGEST_TURN_MS),
      'This is over three months ahead. Check the year, or leave it empty.',
    );
  return parseInput(z.object({ until: optional(until) }), values).until ?? NEVER;
}

function readAddress({ token, p256dh, auth }: FormValues): PushAddress {
  const { data } = pushAddressInput.safeParse({ token, keys: { p256dh, auth } });
  if (!data)
    throw noLongerApplies('This browser cannot take alerts. Try Chrome, Safari, Firefox or Edge.');
  return data;
}

export function onCallPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/on-call', CASEWORKER, async (request, reply) =>
    show(reply, await onCallPage(ctx, request)),
  );

  const action = (path: string, name: string, says: string, run: StaffAction['run']): void =>
    staffAction(staff, ctx, `/on-call${path}`, {
      access: 'caseworker',
      outcome: { name, says },
      run,
      next: () => PAGE,
      page: (_id, request) => onCallPage(ctx, request),
    });

  action('', 'onCall.start', '', (trx, { staff: me, values }) =>
    setOnCall(trx, me.id, readUntil(ctx, values)),
  );
  action('/end', 'onCall.end', 'You are off call.', (trx, { staff: me }) =>
    setOnCall(trx, me.id, ctx.now()),
  );
  action(
    '/phones',
    'onCall.addPhone',
    'Alerts are on for this phone. Send yourself a test.',
    (trx, { staff: me, values }) => addPhone(trx, me.id, readAddress(values), ctx.now()),
  );
  action(
    '/phones/remove',
    'onCall.removePhone',
    'Alerts are off for that phone.',
    (trx, { staff: me, values }) =>
      removePhone(trx, {
        staffId: me.id,
        hash: parseInput(z.object({ recordId: requiredText }), values).recordId,
      }),
  );
  action(
    '/test',
    'onCall.test',
    'A test is on its way. If it does not come, reload this page to see why.',
    (trx, { staff: me }) => sendTestAlert(trx, me.id, ctx.now()),
  );
}
