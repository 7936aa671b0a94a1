import { randomUUID } from 'node:crypto';

import { APPLICATION, DAY, TICKET } from './client';

/** Makes one record of each kind that a route can name. It draws no page, since a walk calls it a thousand times. */
export async function oneOfEach(server) {
  const owner = await server.worker();
  const activities = await server.staff.mustBare('/activities', server.activityForm({ fee: '2' }));
  const courses = await server.staff.mustBare('/courses', server.courseForm({ fee: '2' }));
  await owner.post('/me/membership', APPLICATION);
  const ids = {
    activities,
    courses,
    people: owner.id,
    team: await server.ctx.db.write(async (trx) => {
      const colleague = {
        id: randomUUID(),
        email: owner.email,
        role: 'coordinator',
        passwordHash: '',
      };
      await trx.insertInto('staff').values(colleague).execute();
      return colleague.id;
    }),
    bookings: (await owner.post(`/activities/${activities}/bookings`)).body.id,
    enrollments: (await owner.post(`/courses/${courses}/enrollments`)).body.id,
    tickets: (await owner.post('/me/tickets', { ...TICKET, problems: ['PapersKept'] })).body.id,
  };
  ids.messages = (await owner.post(`/tickets/${ids.tickets}/messages`, { body: 'Hello' })).body.id;
  await server.staff.mustBare(`/activities/${activities}/message`, { body: 'Hello' });
  ids.posts = await server.staff.mustBare('/posts', {
    kind: 'Guide',
    title: 'Sample',
    body: 'Sample',
  });
  ids.terms = '1';
  ids.days = server.typed(3 * DAY).slice(0, 10);
  ids.payments = randomUUID();
  ids.notices = (await owner.get('/me/notices')).body[0].id;
  ids.sessions = (await owner.get(`/courses/${courses}`)).body.sessions[1].id;
  // Only its bytes matter to a route, and making a real one for every record would be slow.
  const bytes = Buffer.from('Sample');
  server.ctx.logo = { id: (ids.logos = ids.pictures = activities), bytes };
  const picture = {
    id: ids.pictures,
    uploadedAt: server.ctx.now(),
    thumbnail: bytes,
    cover: bytes,
  };
  const attachments = Object.entries({ photos: 'image/jpeg', voice: 'audio/webm' }).map(
    ([path, type]) => ({ id: (ids[path] = randomUUID()), ticketId: ids.tickets, type, bytes }),
  );
  await server.ctx.db.write(async (trx) => {
    await trx.insertInto('pictures').values(picture).execute();
    const fee = { kind: 'Membership', forId: 'term 1', title: 'Membership', cents: 500, waived: 0 };
    await trx
      .insertInto('payments')
      .values({ ...fee, id: ids.payments, profileId: owner.id, takenAt: server.ctx.now() })
      .execute();
    await trx.insertInto('attachments').values(attachments).execute();
  });
  return { owner, ids };
}

/** The server's own routes, each with a path that names one of those records. */
export function routeTable(server, ids, prefix = '/') {
  const routes = server.routes
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ method, url, config }) => ({
      method,
      url,
      name: `${method} ${url}`,
      access: config?.access,
      isStaffAction: config?.isStaffAction,
      path: url.replace(/(\w+)\/:\w+/g, (_, kind) => {
        if (!ids[kind]) throw new Error(`Add a record for ${url} to this test.`);
        return `${kind}/${ids[kind]}`;
      }),
    }));
  expect(routes.length).toBeGreaterThan(20);
  // Last, or it would end the session that the other requests use.
  return routes.sort((a, b) => a.url.endsWith('/logout') - b.url.endsWith('/logout'));
}
