import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { show } from '../../backoffice/render';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import type { PostRow } from '../../platform/db/tables';
import type { ById } from '../../platform/http/route-options';
import { DAYTIME, isDaytime } from '../notices/daytime';
import { coverUpload } from '../pictures/photo-field';
import { announce, rewordNotices } from './announcing';
import { postFacts, readPostForm } from './form';
import { newPostPage, postPage, postsPage } from './pages';
import { getPostRow, toPost } from './service';

async function changePost(trx: Trx, id: string, changes: Partial<PostRow>): Promise<PostRow> {
  await trx.updateTable('posts').set(changes).where('id', '=', id).execute();
  return getPostRow(trx, id);
}

export function postPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/posts', async (request, reply) => show(reply, await postsPage(ctx, request)));
  staff.get('/posts/new', async (request, reply) => show(reply, await newPostPage(ctx, request)));
  staff.get<ById>('/posts/:id', async ({ params }, reply) =>
    show(reply, await postPage(ctx, params.id)),
  );

  const onItsPage = {
    next: (id) => `/staff/posts/${id}`,
    page: (id) => postPage(ctx, id),
  } satisfies Partial<StaffAction>;
  const ofTheForm = {
    ...onItsPage,
    isRedraw: ({ preview }) => preview !== undefined,
    upload: coverUpload(ctx),
  } satisfies Partial<StaffAction>;

  staffAction(staff, ctx, '/posts', {
    ...ofTheForm,
    outcome: { name: 'post.publish', says: 'Published. It is in the app now.' },
    async run(trx, { values }) {
      const fields = await readPostForm(ctx, trx, values);
      const post: PostRow = {
        ...fields,
        id: randomUUID(),
        withdrawn: 0,
        toldUpTo: '',
        createdAt: ctx.now(),
      };
      await trx.insertInto('posts').values(post).execute();
      await announce(trx, post, ctx.now());
      const pushWaits = post.kind === 'News' && !isDaytime(ctx);
      const says = `Published. It is in the app now, and is pushed at ${DAYTIME.fromHour}:00.`;
      return { recordId: post.id, says: pushWaits ? says : undefined };
    },
    page: (_id, request) => newPostPage(ctx, request),
  });

  staffAction(staff, ctx, '/posts/:id', {
    ...ofTheForm,
    outcome: { name: 'post.edit', says: 'Your changes are saved.' },
    shown: async (db, id) => postFacts(toPost(await getPostRow(db, id))),
    async run(trx, { id, values }) {
      const fields = await readPostForm(ctx, trx, values, toPost(await getPostRow(trx, id)));
      await rewordNotices(trx, await changePost(trx, id, fields));
    },
  });

  staffAction(staff, ctx, '/posts/:id/withdraw', {
    ...onItsPage,
    outcome: { name: 'post.withdraw', says: 'It is withdrawn.' },
    run: async (trx, { id }) => void (await changePost(trx, id, { withdrawn: 1 })),
  });

  staffAction(staff, ctx, '/posts/:id/restore', {
    ...onItsPage,
    outcome: { name: 'post.restore', says: 'It is no longer withdrawn. Nobody is told twice.' },
    run: async (trx, { id }) =>
      announce(trx, await changePost(trx, id, { withdrawn: 0 }), ctx.now()),
  });
}
