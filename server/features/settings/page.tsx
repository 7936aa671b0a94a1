import type { ReactElement } from 'react';

import { logoPath } from '@contract/pictures';

import { Input } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { Page } from '../../backoffice/page';
import { Section } from '../../backoffice/parts';
import { Tabs } from '../../backoffice/tabs';
import type { Context } from '../../platform/context';
import { followSettings } from '../../platform/live-settings';
import { categorySections } from './categories';
import { drawAll } from './fields';
import { HELPLINES, ListForms, SAVED_REPLIES } from './lists';
import { controlsIn, type SectionName } from './plain-settings';
import { factsOf } from './reading';

export const LOGO_MB = 2;

function Logo({ ctx: { logo } }: { ctx: Context }): ReactElement {
  return (
    <Section title="Logo">
      <Form
        action="/staff/settings/logo"
        button="Save the logo"
        tone="outline"
        hasFile
        otherButtons={
          logo && (
            <button className="outline" name="remove" value="on">
              Remove it
            </button>
          )
        }
      >
        {logo && <img className="logo" src={`/api${logoPath(logo.id)}`} alt="The logo now" />}
        <Input
          name="logo"
          label="Picture"
          type="file"
          accept="image/*"
          hint={`A PNG, JPEG, WebP or SVG of up to ${LOGO_MB} MB. A square one is best.`}
        />
      </Form>
    </Section>
  );
}

export async function settingsPage(ctx: Context): Promise<ReactElement> {
  // Another server may have saved a moment ago.
  await followSettings(ctx);
  const { charity } = ctx;
  const plain = (section: SectionName, title: string): ReactElement => (
    <Section title={title}>
      <Form
        action={`/staff/settings?section=${section}`}
        button="Save"
        shown={factsOf(controlsIn(section), charity)}
      >
        <input type="hidden" name="section" value={section} />
        {drawAll(controlsIn(section))}
      </Form>
    </Section>
  );
  const help = (
    <>
      <Section title="Helplines">
        <p className="quiet">
          They show under Support, also to guests and with no signal. The first stays in view beside
          an urgent message.
        </p>
        <ListForms list={HELPLINES} settings={charity} />
      </Section>
      {plain('help', 'Emergencies and alerts')}
      <Section title="Mail">
        <Form action="/staff/settings/test-mail" button="Send a test mail" tone="outline">
          <p>{`It goes to the duty email, ${charity.dutyEmail}.`}</p>
        </Form>
      </Section>
    </>
  );
  const actions = (
    <>
      <a className="button outline" href="/staff/saved-replies">
        Saved replies
      </a>
      <a className="button outline" href="/staff/backups">
        Backups
      </a>
      <a className="button outline" href="/staff/old-records">
        Old records
      </a>
    </>
  );
  return (
    <Page title="Settings" actions={actions}>
      <Tabs
        tabs={[
          {
            id: 'charity',
            name: 'Charity',
            content: (
              <>
                {plain('charity', 'The charity')}
                <Logo ctx={ctx} />
                <p className="quiet">{`The time zone is ${charity.timeZone}. Only whoever runs the server can change it.`}</p>
              </>
            ),
          },
          { id: 'help', name: 'Helplines', content: help },
          { id: 'members', name: 'Members', content: plain('members', 'Membership') },
          {
            id: 'categories',
            name: 'Categories',
            content: await categorySections(ctx.db.read, charity),
          },
          { id: 'safety', name: 'Safety', content: plain('safety', 'Sign-in and old records') },
        ]}
      />
    </Page>
  );
}

export async function savedRepliesPage(ctx: Context): Promise<ReactElement> {
  await followSettings(ctx);
  return (
    <Page
      title="Saved replies"
      back={{ label: 'Tickets', href: '/staff/tickets' }}
      intro="Every caseworker can add these to a reply. She gets one in her language, or in English if it has none."
    >
      <section>
        <ListForms list={SAVED_REPLIES} settings={ctx.charity} />
      </section>
    </Page>
  );
}
