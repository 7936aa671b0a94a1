import type { FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';

import type { PlainDate } from '@contract/dates';
import type { Language } from '@contract/languages';
import { isShownOn, type Post } from '@contract/posts';
import { translated } from '@contract/translations';

import { CopyButton, CopyLink } from '../../backoffice/copy';
import { Confirm, Form } from '../../backoffice/form';
import { firstValue, readForm } from '../../backoffice/form-state';
import { Pager, readListQuery, readPage, Views } from '../../backoffice/lists';
import { Page } from '../../backoffice/page';
import { Facts, LANGUAGE_NAMES, List, Row, Section, showCount, Tag } from '../../backoffice/parts';
import { Tabs } from '../../backoffice/tabs';
import { showDate, showDay } from '../../backoffice/times';
import { type Context, today } from '../../platform/context';
import type { PostRow } from '../../platform/db/tables';
import { countReaches } from './announcing';
import { postForm } from './form';
import { languagesOf, PhonePreview } from './phone-preview';
import { getPostRow, isShown, toPost } from './service';

const POSTS = { label: 'Posts', href: '/staff/posts' };
const VIEWS = { '': 'News', guides: 'Guides', past: 'Over or withdrawn' };
const EMPTY = {
  '': 'No news is showing. News goes on her Home and in her Updates, and is pushed once.',
  guides: 'No guide is showing. A guide stays under Support, for guests too, and works offline.',
  past: 'Nothing is over or withdrawn.',
};

function PostTags({ post, day }: { post: PostRow; day: PlainDate }): ReactElement {
  const ended = post.withdrawn ? 'Withdrawn' : !isShownOn(post, day) && 'Over';
  return (
    <>
      <Tag tone="plain">{post.kind}</Tag>{' '}
      {post.membersOnly === 1 && <Tag tone="plain">Members only</Tag>}{' '}
      <Tag tone={ended ? 'waiting' : 'good'}>{ended || 'Showing'}</Tag>
    </>
  );
}

export async function postsPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const [query, day] = [readListQuery(request), today(ctx)];
  const view = Object.hasOwn(VIEWS, query.view) ? (query.view as keyof typeof VIEWS) : '';
  const all = ctx.db.read
    .selectFrom('posts')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  const inView =
    view === 'past'
      ? all.where((eb) => eb.not(isShown(day)))
      : all.where(isShown(day)).where('kind', '=', view ? 'Guide' : 'News');
  const { rows, hasMore } = await readPage(query.page, ({ limit, offset }) =>
    inView.limit(limit).offset(offset).execute(),
  );
  const actions = (
    <>
      <a className="button" href="/staff/posts/new">
        Post news
      </a>
      <a className="button outline" href="/staff/posts/new?kind=Guide">
        Write a guide
      </a>
    </>
  );
  return (
    <Page title="Posts" actions={actions}>
      <Views views={VIEWS} current={view} />
      <section>
        <List empty={EMPTY[view]}>
          {rows.map((post) => (
            <Row
              key={post.id}
              href={`/staff/posts/${post.id}`}
              title={post.title}
              detail={`Published ${showDay(post.createdAt, ctx.charity.timeZone)}${post.until ? ` · Last day ${showDate(post.until)}` : ''}`}
            >
              <PostTags post={post} day={day} />
            </Row>
          ))}
        </List>
        <Pager query={query} hasMore={hasMore} />
      </section>
    </Page>
  );
}

export async function newPostPage(ctx: Context, request: FastifyRequest): Promise<ReactElement> {
  const isGuide =
    firstValue(request.returned?.values ?? readForm(request.query), 'kind') === 'Guide';
  return (
    <Page title={isGuide ? 'Write a guide' : 'Post news'} back={POSTS}>
      <section>{await postForm(ctx, isGuide ? 'Guide' : 'News')}</section>
    </Page>
  );
}

function ForWhatsApp({ post, link }: { post: Post; link: string }): ReactElement {
  const textIn = (language: Language): string => {
    const { title, body } = translated(post, language);
    return `${title}\n\n${body}\n\n${link}${language === 'en' ? '' : `?language=${language}`}`;
  };
  return (
    <Section title="Copy for WhatsApp">
      {post.membersOnly && (
        <p className="notice waiting">
          Only members can open its link, but anyone in a chat can read what you paste.
        </p>
      )}
      {languagesOf(post).map((language) => (
        <div key={language} className="to-copy">
          <label>
            {LANGUAGE_NAMES[language]}
            <textarea readOnly rows={5} lang={language} value={textIn(language)} />
          </label>
          <CopyButton text={textIn(language)}>{`Copy ${LANGUAGE_NAMES[language]}`}</CopyButton>
        </div>
      ))}
    </Section>
  );
}

export async function postPage(ctx: Context, id: string): Promise<ReactElement> {
  const row = await getPostRow(ctx.db.read, id);
  const [post, page, link] = [toPost(row), `/staff/posts/${id}`, `${ctx.publicUrl}/posts/${id}`];
  const actions = row.withdrawn ? (
    <Form action={`${page}/restore`} button="Show it again" tone="outline" />
  ) : (
    <>
      <CopyLink link={link} />
      <Confirm summary="Withdraw" action={`${page}/withdraw`} button="Yes, withdraw it">
        <p>It leaves the app, and any push that has not gone is dropped. You can show it again.</p>
      </Confirm>
    </>
  );
  const reaches = await countReaches(ctx);
  const reach = post.membersOnly ? reaches.members : reaches.everyone;
  const edit = <Section title="Edit">{await postForm(ctx, post.kind, post, reaches)}</Section>;
  return (
    <Page
      title={post.title}
      back={POSTS}
      intro={<PostTags post={row} day={today(ctx)} />}
      actions={actions}
    >
      <section className="summary" aria-label="Details">
        <Facts
          facts={{
            Published: showDay(post.createdAt, ctx.charity.timeZone),
            'Last day': showDate(row.until) ?? 'None',
            Reaches: `${post.membersOnly ? '' : 'Guests, and '}${showCount(reach.people)} with the app`,
            ...(post.kind === 'News' && { 'By push': showCount(reach.byPush) }),
          }}
        />
      </section>
      <Tabs
        tabs={[
          {
            id: 'phone',
            name: 'On a phone',
            content: (
              <Section title="On a phone">
                <PhonePreview post={post} />
              </Section>
            ),
          },
          {
            id: 'whatsapp',
            name: 'Copy for WhatsApp',
            content: <ForWhatsApp post={post} link={link} />,
          },
          { id: 'edit', name: 'Edit', content: edit },
        ]}
      />
    </Page>
  );
}
