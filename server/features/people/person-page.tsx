import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import { Confirm, Form } from '../../backoffice/form';
import { Pager, readListQuery, readPage } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, List, Phone, Row, Section, Tag } from '../../backoffice/parts';
import { Tabs } from '../../backoffice/tabs';
import { showDay, showTime } from '../../backoffice/times';
import { hasRole } from '../../backoffice/viewer';
import { type Context, today } from '../../platform/context';
import { getProfileRow } from '../accounts/service';
import { feeSections } from '../membership/fee';
import { getMembershipFile } from '../membership/history';
import { MembershipSections } from '../membership/sections';
import { findHolderToCheck } from '../support/account-holder';
import { listTickets } from '../support/service';
import { DataSection, TicketsSection } from './casework-sections';
import { detailFacts, MainDetails, OtherDetails } from './details-form';
import { likelyRecords } from './joining-pages';
import { PersonTags } from './person-row';
import { listBookingsOf, listEnrollmentsOf, listWaitsOf, type Place } from './places';
import { getRecord, waysIn } from './records';

function Places(props: {
  places: Place[];
  under: string;
  empty: string;
  zone: string;
}): ReactElement {
  return (
    <List empty={props.empty}>
      {props.places.map(({ id, listingId, title, startAt, cancelled, status }) => (
        <Row
          key={id}
          href={`${props.under}/${listingId}`}
          title={title}
          detail={showTime(startAt, props.zone)}
        >
          {cancelled ? (
            <Tag tone="danger">Called off</Tag>
          ) : (
            <Tag tone={['Attended', 'Completed'].includes(status) ? 'good' : 'plain'}>{status}</Tag>
          )}
        </Row>
      ))}
    </List>
  );
}

async function placeSections(
  ctx: Context,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const [db, zone, query] = [ctx.db.read, ctx.charity.timeZone, readListQuery(request)];
  const { rows, hasMore } = await readPage(query.page, (slice) => listBookingsOf(db, id, slice));
  const waits = await listWaitsOf(db, id);
  return (
    <>
      <Section title="Courses">
        <Places
          places={await listEnrollmentsOf(db, id)}
          under="/staff/courses"
          empty="She has joined no course."
          zone={zone}
        />
      </Section>
      <Section title="Activities">
        <Places
          places={rows}
          under="/staff/activities"
          empty="She has booked nothing."
          zone={zone}
        />
        <Pager query={query} hasMore={hasMore} />
      </Section>
      {waits.length > 0 && (
        <Section title="Waitlists">
          <Places places={waits} under="/staff/activities" empty="" zone={zone} />
        </Section>
      )}
    </>
  );
}

export async function personPage(
  ctx: Context,
  id: string,
  request: FastifyRequest,
): Promise<ReactElement> {
  const [db, { timeZone: zone, callingCode }] = [ctx.db.read, ctx.charity];
  const [her, profile] = [await getRecord(db, id), await getProfileRow(db, id)];
  const file = await getMembershipFile(ctx, db, id);
  const isCaseworker = hasRole(request.staff, 'caseworker');
  const casework = isCaseworker && {
    profile,
    zone,
    now: ctx.now(),
    tickets: await listTickets(db, id, ctx.now()),
    holder: await findHolderToCheck(db, id),
  };
  const mayLetIn = isCaseworker || !her.usesApp;
  const locked = isCaseworker ? [] : waysIn(her);
  const page = `/staff/people/${id}`;

  const actions = (
    <>
      {mayLetIn && (
        <Confirm
          summary="Give her a code"
          action={`${page}/code`}
          button="Make the code"
          tone="outline"
        >
          <p>
            {her.usesApp
              ? 'It lets her back in if she is locked out.'
              : 'It gets her into the app, with her card.'}{' '}
            Whoever has the code can sign in as her, so check that it is she who asks, and give it
            only to her.
          </p>
        </Confirm>
      )}
      {hasRole(request.staff, 'admin') && (
        <a className="button outline" href={`/staff/log?person=${id}`}>
          Log
        </a>
      )}
    </>
  );
  const membership = (
    <>
      {await likelyRecords(ctx, her, isCaseworker)}
      <MembershipSections
        file={file}
        zone={zone}
        today={today(ctx)}
        {...await feeSections(ctx, id)}
      />
    </>
  );
  const edit = (
    <Section title="Correct her details">
      <Form action={page} button="Save changes" shown={detailFacts(her)}>
        <MainDetails callingCode={callingCode} locked={locked} />
        <OtherDetails callingCode={callingCode} locked={locked} />
      </Form>
      {isCaseworker && (
        <p className="quiet">
          If she has a second record or account, <a href={`${page}/join`}>find it and join it</a>.
        </p>
      )}
    </Section>
  );

  return (
    <Page
      title={her.fullName}
      tabTitle="Person"
      back={{ label: 'People', href: '/staff/people' }}
      intro={<PersonTags person={her} today={today(ctx)} />}
      actions={actions}
    >
      <div className="her-facts">
        <Facts
          facts={{
            Phone: <Phone number={her.phone} />,
            Email: her.email,
            Language: LANGUAGE_NAMES[her.language],
            Nationality: her.nationality,
            'Known since': showDay(profile.createdAt, zone),
          }}
        />
      </div>
      <Tabs
        tabs={[
          { id: 'membership', name: 'Membership', content: membership },
          { id: 'places', name: 'Bookings', content: await placeSections(ctx, id, request) },
          { id: 'tickets', name: 'Tickets', content: casework && <TicketsSection {...casework} /> },
          { id: 'edit', name: 'Edit', content: edit },
          { id: 'data', name: 'Her data', content: casework && <DataSection {...casework} /> },
        ]}
      />
    </Page>
  );
}
