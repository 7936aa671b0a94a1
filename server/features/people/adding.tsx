import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { staffAction } from '../../backoffice/action';
import { Checkbox, Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { Page } from '../../backoffice/page';
import { List } from '../../backoffice/parts';
import { show } from '../../backoffice/render';
import { type Context, today } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { noLongerApplies } from '../../platform/errors';
import { refuseTakenEmail } from '../accounts/service';
import { admitMember } from '../membership/decisions';
import { claimMemberNo } from '../membership/numbers';
import { LastDayField } from '../membership/sections';
import { MainDetails, OtherDetails, readChanges } from './details-form';
import { FIELDS, readFields } from './fields';
import { findLikelyMatches, type LikelyMatch } from './likely-matches';
import { PersonRow } from './person-row';
import { savePerson } from './saving';

/** The ids of the likely matches that the form has shown. */
const SEEN = '_seenMatches';

export function SeenMatches({ matches }: { matches: { id: string }[] }): ReactElement {
  return <input type="hidden" name={SEEN} value={matches.map(({ id }) => id).join()} />;
}

/** False for a post that did not come from one of our pages. */
export function hasUnseen(matches: { id: string }[], values: FormValues): boolean {
  return SEEN in values && matches.some(({ id }) => !firstValue(values, SEEN)?.includes(id));
}

export function matchesFor(ctx: Context, values: FormValues): Promise<LikelyMatch[]> {
  const typed = Object.fromEntries(
    Object.keys(values).map((name) => [name, firstValue(values, name)]),
  );
  const { fields } = readFields(typed, ctx.charity.callingCode);
  return fields.fullName ? findLikelyMatches(ctx.db.read, fields) : Promise.resolve([]);
}

/** Makes her a member too, if the form asks for that. Gives her id. */
export async function addPerson(
  ctx: Context,
  trx: Trx,
  values: FormValues,
  staffId: string,
): Promise<string> {
  const { startsAt: _, expiresAt, ...changes } = readChanges(ctx, values);
  if (changes.email) await refuseTakenEmail(trx, changes.email);
  if (changes.memberNo) await claimMemberNo(trx, changes.memberNo);
  const profileId = await savePerson(ctx, trx, { changes });
  if (values.isMember || expiresAt)
    await admitMember(ctx, trx, { profileId, staffId }, expiresAt ?? undefined);
  return profileId;
}

async function newPersonPage(ctx: Context, { returned }: FastifyRequest): Promise<ReactElement> {
  const { callingCode } = ctx.charity;
  const matches = returned ? await matchesFor(ctx, returned.values) : [];
  return (
    <Page
      title="Add a person"
      intro="For someone who does not use the app. A name and phone are enough."
      back={{ label: 'People', href: '/staff/people' }}
    >
      <section>
        <Form
          action="/staff/people"
          button={matches.length > 0 ? 'She is someone else: add her' : 'Add her'}
        >
          <SeenMatches matches={matches} />
          {matches.length > 0 && (
            <div className="matches">
              <h2>Is she one of these?</h2>
              <List empty="">
                {matches.map((match) => (
                  <PersonRow
                    key={match.id}
                    person={match}
                    target="_blank"
                    today={today(ctx)}
                    note={match.alike.join(', ')}
                  />
                ))}
              </List>
            </div>
          )}
          <MainDetails callingCode={callingCode} />
          <Checkbox name="isMember" label="Make her a member now" />
          <details className="more" open={Object.keys(returned?.errors ?? {}).length > 0}>
            <summary>
              Other details <small>optional</small>
            </summary>
            <div className="grid">
              <LastDayField after={null} today={today(ctx)} />
              <Input
                name="memberNo"
                label={FIELDS.memberNo.label}
                hint="Only if she has one already."
                autoComplete="off"
              />
            </div>
            <OtherDetails callingCode={callingCode} />
          </details>
        </Form>
      </section>
    </Page>
  );
}

export function addingPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/people/new', async (request, reply) =>
    show(reply, await newPersonPage(ctx, request)),
  );

  staffAction(staff, ctx, '/people', {
    outcome: { name: 'person.add', says: 'She is added.' },
    prepare: ({ values }) => matchesFor(ctx, values),
    async run(trx, { values, staff: { id: staffId } }, matches) {
      const profileId = await addPerson(ctx, trx, values, staffId);
      // After the form's own faults, so that she is asked this only once.
      if (hasUnseen(matches, values))
        throw noLongerApplies('Not added yet, because she may be here already.');
      return { recordId: profileId, profileId };
    },
    next: (id) => `/staff/people/${id}`,
    page: (_id, request) => newPersonPage(ctx, request),
  });
}
