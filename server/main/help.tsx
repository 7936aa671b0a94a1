import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import type { ReactElement } from 'react';

import { Page } from '../backoffice/page';
import { show } from '../backoffice/render';
import { hasRole, type StaffMember } from '../backoffice/viewer';
import type { StaffRole } from '../platform/db/tables';

// The staff's manual. scripts/staff-help.mjs builds it from docs/staff.md and docs/staff/.

interface Topic {
  /** Of its page and its picture. */
  name: string;
  label: string;
  lowestRole: StaffRole;
  /** The addresses under /staff whose Help leads here. The first topic that matches is taken. */
  about?: RegExp;
}

const TOPICS: Topic[] = [
  { name: 'start', label: 'Start here', lowestRole: 'volunteer', about: /^\/(account|help)/ },
  { name: 'door', label: 'The door', lowestRole: 'volunteer', about: /^\/today|\/door\b|door=./ },
  { name: 'programme', label: 'Programme', lowestRole: 'coordinator', about: /^\/activities/ },
  { name: 'courses', label: 'Courses', lowestRole: 'coordinator', about: /^\/courses/ },
  { name: 'telling', label: 'Telling people', lowestRole: 'coordinator', about: /^\/(days|posts)/ },
  { name: 'members', label: 'Members', lowestRole: 'coordinator', about: /^\/people/ },
  { name: 'import', label: 'Spreadsheets', lowestRole: 'coordinator', about: /^\/import/ },
  {
    name: 'reports',
    label: 'Cash and reports',
    lowestRole: 'coordinator',
    about: /^\/(cash|reports)/,
  },
  {
    name: 'casework',
    label: 'Casework',
    lowestRole: 'caseworker',
    about: /^\/(tickets|saved-replies)/,
  },
  { name: 'on-call', label: 'On call', lowestRole: 'caseworker', about: /^\/on-call/ },
  { name: 'her-data', label: 'Her data', lowestRole: 'caseworker' },
  {
    name: 'director',
    label: 'Director',
    lowestRole: 'admin',
    about: /^\/(team|log|settings|backups|old-records)\b/,
  },
];

const addressOf = (name: string): string => `/staff/help/${name}`;

function topicsFor(staff: StaffMember | null): Topic[] {
  return TOPICS.filter(({ lowestRole }) => hasRole(staff, lowestRole));
}

export function helpFor(staff: StaffMember | null, url: string): string {
  const topic = topicsFor(staff).find(({ about }) => about?.test(url.replace('/staff', '')));
  return addressOf(topic?.name ?? (hasRole(staff, 'coordinator') ? 'start' : 'door'));
}

interface HelpPageProps {
  topic: Topic;
  /** Those that the reader may open. */
  topics: Topic[];
  html: string;
}

function HelpPage({ topic, topics, html }: HelpPageProps): ReactElement {
  const [heading = '', title = topic.label] = /^<h1[^>]*>(.*)<\/h1>/.exec(html) ?? [];
  // A link to a page of a higher role keeps only its words.
  const text = html
    .slice(heading.length)
    .replace(/<a href="\/staff\/help\/([\w-]+)[^>]*>(.*?)<\/a>/gs, (link, to, words: string) =>
      topics.some(({ name }) => name === to) ? link : words,
    );
  return (
    <Page title={title}>
      <div className="help">
        <article dangerouslySetInnerHTML={{ __html: text }} />
        <nav aria-label="The manual">
          {topics.map(({ name, label }) => (
            <a key={name} href={addressOf(name)} aria-current={name === topic.name && 'page'}>
              {label}
            </a>
          ))}
        </nav>
      </div>
    </Page>
  );
}

export function helpPages(staff: FastifyInstance, folder: string): void {
  for (const topic of TOPICS) {
    const { name, lowestRole: access } = topic;

    staff.get(`/help/${name}`, { config: { access } }, async (request, reply) => {
      const html = await readFile(join(folder, `${name}.html`), 'utf8');
      return show(reply, <HelpPage topic={topic} topics={topicsFor(request.staff)} html={html} />);
    });

    staff.get(`/help/${name}.png`, { config: { access } }, async (_request, reply) =>
      reply.type('image/png').send(await readFile(join(folder, `${name}.png`))),
    );
  }
}
