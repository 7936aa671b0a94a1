import { type ReactElement, use } from 'react';

import { addDays, addYears } from '@contract/dates';
import { anyText, oneOf, plainDate, text } from '@contract/fields';
import { type Post, POST_KINDS } from '@contract/posts';

import { Checkbox, Hidden, Input, Select, TextArea } from '../../backoffice/fields';
import { Form, RedrawButton } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import { CurrentForm, type FormValues, HIDDEN } from '../../backoffice/form-state';
import { showCount } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import { showDate, showDay } from '../../backoffice/times';
import { type Hub, today } from '../../platform/context';
import type { Reader } from '../../platform/db/database';
import type { PostRow } from '../../platform/db/tables';
import { orNone } from '../../platform/optional-field';
import {
  line,
  LINE_HINT,
  MAX_DESCRIPTION,
  readTranslations,
  translationFacts,
  TranslationFields,
} from '../listings/words';
import { DAYTIME } from '../notices/daytime';
import { CoverField, photoFact, readPhoto } from '../pictures/photo-field';
import { requirePicture } from '../pictures/service';
import { countReaches, type Reach, type Reaches } from './announcing';
import { PhonePreview, typedWords } from './phone-preview';

const USUAL_DAYS = 14;
const LISTINGS_OFFERED = 300;

type PostFields = Omit<PostRow, 'id' | 'withdrawn' | 'toldUpTo' | 'createdAt'>;

const listingIdOf = (post?: Post): string => post?.activityId ?? post?.courseId ?? '';

export function postFacts(post: Post): Shown {
  const { membersOnly, until = null } = post;
  return {
    ...editable('title', 'Title', post.title),
    ...editable('body', 'Text', post.body),
    ...translationFacts(post.translations, 'body'),
    ...photoFact(post.pictureId),
    ...editable('until', 'Last day', showDate(until) ?? '', until ?? ''),
    ...editable(
      'listingId',
      'Points to',
      listingIdOf(post) && 'An activity or course',
      listingIdOf(post),
    ),
    membersOnly: {
      label: 'Members only',
      text: membersOnly ? 'Yes' : 'No',
      fields: { membersOnly: membersOnly ? 'on' : undefined },
    },
  };
}

async function readListing(
  db: Reader,
  form: FormCheck,
  stored?: Post,
): Promise<Pick<PostRow, 'activityId' | 'courseId'>> {
  const id = form.read('listingId', anyText.default(listingIdOf(stored))) ?? '';
  const idIn = async (table: 'activities' | 'courses'): Promise<string | null> =>
    (await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst())?.id ?? null;
  const [activityId, courseId] = [await idIn('activities'), await idIn('courses')];
  if (id && !activityId && !courseId)
    form.refuse('listingId', 'It has been deleted. Choose again.');
  return { activityId, courseId };
}

/** A field that is left out keeps what is stored. */
export async function readPostForm(
  hub: Hub,
  db: Reader,
  values: FormValues,
  stored?: Post,
): Promise<PostFields> {
  const form = new FormCheck({
    title: stored?.title,
    body: stored?.body,
    until: stored?.until,
    ...values,
  });
  const lastDay = plainDate
    .refine(
      (day) => day >= today(hub) || day === stored?.until,
      'This is before today. Check the year.',
    )
    .refine(
      (day) => day < addYears(today(hub), 1),
      'This is a year or more ahead. Check the year, or leave it empty.',
    );
  // A browser posts nothing for a box that is not ticked.
  const isBoxLeftOut = values.membersOnly === undefined && !(HIDDEN.key in values);
  const membersOnly = isBoxLeftOut
    ? stored?.membersOnly
    : form.read('membersOnly', oneOf(['on', '']).optional());
  const fields = form.finish<PostFields>({
    kind: stored?.kind ?? form.read('kind', oneOf(POST_KINDS)),
    title: form.read('title', line),
    body: form.read('body', text({ min: 1, max: MAX_DESCRIPTION })),
    translations: readTranslations(form, stored?.translations, 'body'),
    pictureId: readPhoto(form, stored?.pictureId),
    until: form.read('until', orNone(lastDay)) ?? null,
    membersOnly: membersOnly ? 1 : 0,
    ...(await readListing(db, form, stored)),
  });
  await requirePicture(db, fields.pictureId);
  return fields;
}

/** What is still to come, and what it points to already. */
async function listingChoices(hub: Hub, chosen: string): Promise<Record<string, string>> {
  const choices: Record<string, string> = { '': 'Nothing' };
  for (const [table, noun] of [
    ['courses', 'Course'],
    ['activities', 'Activity'],
  ] as const) {
    const rows = await hub.db.read
      .selectFrom(table)
      .select(['id', 'title', 'startAt'])
      .where((eb) =>
        eb.or([eb('id', '=', chosen), eb('startAt', '>', hub.now()).and('cancelled', '=', 0)]),
      )
      .orderBy((eb) => eb('id', '=', chosen), 'desc')
      .orderBy('startAt')
      .limit(LISTINGS_OFFERED)
      .execute();
    for (const { id, title, startAt } of rows)
      choices[id] = `${noun}: ${title}, ${showDay(startAt, hub.charity.timeZone)}`;
  }
  return choices;
}

function wordReach({ people, byPush }: Reach, kind: Post['kind']): string {
  const pushed = kind === 'News' ? `, ${showCount(byPush)} of them by push` : '';
  return `${showCount(people)} with the app${pushed}`;
}

function TypedPreview({ kind }: Pick<Post, 'kind'>): ReactElement {
  const { values } = use(CurrentForm);
  return (
    <div id="preview">
      {values.preview && <PhonePreview post={{ kind, ...typedWords(values) }} />}
    </div>
  );
}

export async function postForm(
  hub: Hub,
  kind: Post['kind'],
  post?: Post,
  counted?: Reaches,
): Promise<ReactElement> {
  const [action, isNews] = [post ? `/staff/posts/${post.id}` : '/staff/posts', kind === 'News'];
  const { everyone, members } = counted ?? (await countReaches(hub));
  const listings = isNews && (await listingChoices(hub, listingIdOf(post)));
  return (
    <Form
      action={action}
      button={post ? 'Save changes' : 'Publish'}
      shown={post && postFacts(post)}
      initial={post ? undefined : { kind, until: isNews ? addDays(today(hub), USUAL_DAYS) : '' }}
      hasFile
      otherButtons={
        <RedrawButton action={action} name="preview" anchor="preview">
          Preview
        </RedrawButton>
      }
      below={<TypedPreview kind={kind} />}
    >
      {!post && <Hidden name="kind" />}
      <Input
        name="title"
        label="Title"
        hint={`${isNews ? 'It shows on her lock screen, where her employer may read it.' : 'Short, easy words.'} ${LINE_HINT}`}
        required
      />
      <TextArea
        name="body"
        label="Text"
        rows={8}
        hint={`Up to ${MAX_DESCRIPTION} characters. Web addresses can be tapped.`}
        required
      />
      <TranslationFields textPart="body" />
      <CoverField />
      <div className="grid">
        <Input
          name="until"
          label="Last day"
          type="date"
          hint="Left empty, it stays until you withdraw it."
        />
        {listings && <Select name="listingId" label="Points to" options={listings} />}
      </div>
      <Checkbox name="membersOnly" label="Members only" />
      <p className="quiet">
        {`For everyone, it reaches guests and ${wordReach(everyone, kind)}. For members only, ${wordReach(members, kind)}. `}
        {isNews &&
          (post
            ? 'An edit is not pushed again.'
            : `It is pushed once, between ${DAYTIME.fromHour}:00 and ${DAYTIME.untilHour}:00.`)}
      </p>
    </Form>
  );
}
