// What a shared link shows: in a chat app, which runs no script, and on a slow line while the app loads.

import { renderToStaticMarkup } from 'react-dom/server';

import type { Language } from '@contract/languages';
import type { Meeting } from '@contract/listings';
import { photoPath } from '@contract/pictures';
import { translated } from '@contract/translations';

import { getActivity } from '../features/activities/service';
import { getFullCourse } from '../features/courses/service';
import { languageQuery, type Words } from '../features/listings/words';
import { voiceOf } from '../features/notices/push-text';
import { getPostRow, postIdsFor, toPost } from '../features/posts/service';
import type { Context } from '../platform/context';
import type { Preview } from '../platform/http/web-app';

interface Shared {
  title: string;
  /** Its day and place. */
  facts: string[];
  text: string;
  pictureId?: string;
}

const DESCRIPTION_LENGTH = 200;

function ofListing(
  { charity }: Context,
  listing: Words & { cancelled: boolean; pictureId?: string },
  meeting: Meeting,
  language: Language,
): Shared {
  const [words, { t, span }] = [translated(listing, language), voiceOf(language, charity)];
  const facts = [listing.cancelled ? t('cancelledByOrganiser') : [], span(meeting), meeting.venue];
  return { ...words, facts: facts.flat(), text: words.description };
}

const READERS: Record<
  string,
  (ctx: Context, id: string, language: Language) => Promise<Shared | undefined>
> = {
  async activities(ctx, id, language) {
    const activity = await getActivity(ctx.db.read, id);
    return ofListing(
      ctx,
      { ...activity, cancelled: activity.status === 'Cancelled' },
      activity,
      language,
    );
  },
  async courses(ctx, id, language) {
    const course = await getFullCourse(ctx.db.read, id, ctx.now());
    const first = course.sessions.find(({ cancelled }) => !cancelled) ?? course.sessions[0];
    return first && ofListing(ctx, course, first, language);
  },
  async posts(ctx, id, language) {
    if (!(await postIdsFor(ctx, '')).includes(id)) return undefined;
    const post = translated(toPost(await getPostRow(ctx.db.read, id)), language);
    return { ...post, facts: [], text: post.body };
  },
};

function draw(ctx: Context, shared: Shared, url: string, language: Language): Preview {
  const { title, facts, text, pictureId } = shared;
  const picture = pictureId ? `/api${photoPath(pictureId, 'cover')}` : '/icon-512.png';
  const description = facts.join(' · ') || [...text].slice(0, DESCRIPTION_LENGTH).join('');
  const properties = { type: 'website', url, title, description, image: ctx.publicUrl + picture };
  const tags = Object.entries(properties).map(([name, content]) => (
    <meta key={name} property={`og:${name}`} content={content} />
  ));
  const body = (
    <main
      lang={language}
      style={{
        padding: 16,
        overflow: 'auto',
        overflowWrap: 'anywhere',
        color: '#27202a',
        font: '1rem/1.8 sans-serif',
      }}
    >
      <h1 style={{ fontSize: '1.375rem' }}>{title}</h1>
      {facts.map((fact) => (
        <p key={fact} style={{ margin: 0, fontWeight: 700 }}>
          {fact}
        </p>
      ))}
      <p style={{ whiteSpace: 'pre-line' }}>{text}</p>
    </main>
  );
  return { head: renderToStaticMarkup(tags), body: renderToStaticMarkup(body) };
}

/** The page also holds the helplines, so it is sent without a preview if that cannot be read. */
export async function linkPreview(
  ctx: Context,
  path: string,
  query: unknown,
): Promise<Preview | undefined> {
  const [, section = '', id = ''] = /^(activities|courses|posts)\/([\w-]+)\/?$/.exec(path) ?? [];
  const language = languageQuery.safeParse(query).data?.language ?? 'en';
  const shared = await READERS[section]?.(ctx, id, language).catch(() => undefined);
  const url = `${ctx.publicUrl}/${section}/${id}${language === 'en' ? '' : `?language=${language}`}`;
  return shared && draw(ctx, shared, url, language);
}
