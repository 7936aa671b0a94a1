import fc from 'fast-check';

import { addCaseworker, casesOn } from '../../testing/casework';
import { DAY, MINUTE, TICKET } from '../../testing/client';
import { startServer } from '../../testing/harness';
import { removeFolders } from '../../testing/machine';
import { leaveCasework } from './casework';

afterEach(removeFolders);

const ACTIONS = [
  ...['write', 'write', 'sheResolves', 'open', 'reply', 'reply', 'take', 'park', 'resolve'],
  ...['handOver', 'handOver', 'chooseDay', 'disable', 'minutes', 'days'],
];
const ANSWERED = { alerts: false, isDoubtful: false };
const step = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(2), fc.nat(1), fc.nat(8));

/** Plays through the API and the staff's pages, beside a plain account of what each case is owed. */
async function play(server, steps) {
  const team = [await addCaseworker(server, 'ann'), await addCaseworker(server, 'bea')];
  const cases = [];
  for (const urgency of ['Urgent', 'Urgent', 'Normal']) {
    const her = await server.worker();
    const { id } = (await her.post('/me/tickets', { ...TICKET, urgency })).body;
    const isUrgent = urgency === 'Urgent';
    cases.push({ her, id, path: `/tickets/${id}`, isUrgent, alerts: isUrgent, isUnseen: true });
  }
  await server.catchUp();
  const rowOf = async ({ id }) => (await server.rows('tickets')).find((row) => row.id === id);

  for (const [action, caseIndex, staffIndex, amount] of steps) {
    const [it, me, other] = [cases[caseIndex], team[staffIndex], team[1 - staffIndex]];
    async function open() {
      const page = await me.get(it.path);
      it.isUnseen = false;
      if ([me.id, 'anyone'].includes(it.owedTo)) it.owedTo = undefined;
      return page;
    }
    async function send(verb, fields = {}) {
      await open();
      return (await me.postBare(`${it.path}/${verb}`, fields)).status === 303;
    }
    async function wait(ms) {
      await server.catchUp();
      server.inbox.mails.length = 0;
      await server.travelTo(Date.parse(server.ctx.now()) + ms);
      await server.catchUp();
      const mailed = server.inbox.mails.filter(({ to }) => to === 'duty@example.org');
      for (const { id, alerts } of cases)
        expect([id, mailed.some(({ text }) => text.includes(id))]).toEqual([id, alerts]);
    }
    await {
      async write() {
        const { status } = await it.her.post(`${it.path}/messages`, { body: 'Help' });
        if (status === 201) Object.assign(it, { isUnseen: true, alerts: it.isUrgent });
      },
      async sheResolves() {
        const waits = (await casesOn(server.staff, '/tickets')).includes(it.path);
        const { status } = await it.her.post(`${it.path}/resolve`);
        if (status === 200) it.isDoubtful = it.isUrgent && waits;
      },
      open,
      reply: async () => (await send('reply', { body: 'Hello' })) && Object.assign(it, ANSWERED),
      take: async () =>
        (await send('take')) && Object.assign(it, { alerts: false, owedTo: undefined }),
      park: async () => (await send('dealt-with')) && Object.assign(it, ANSWERED),
      resolve: async () =>
        (await send('status', { status: 'Resolved' })) &&
        Object.assign(it, ANSWERED, { owedTo: undefined }),
      async handOver() {
        const isHersAlready = (await rowOf(it)).ownerId === other.id;
        if ((await send('hand-over', { recordId: other.id })) && !isHersAlready)
          it.owedTo = other.id;
      },
      chooseDay: async () =>
        (await send('triage', { followUpOn: server.typed(amount * DAY).slice(0, 10) })) &&
        (it.isDoubtful = false),
      async disable() {
        for (const each of cases) {
          const { ownerId, dueAt } = await rowOf(each);
          if (ownerId === me.id && dueAt) each.owedTo = 'anyone';
        }
        await server.ctx.db.write((trx) => leaveCasework(trx, me.id, server.ctx.now()));
      },
      minutes: () => wait((5 + amount) * MINUTE),
      async days() {
        await wait((1 + amount) * DAY);
        await Promise.all(team.map((each) => each.signIn(each.email)));
        await Promise.all(cases.map(({ her }) => her.signInAgain()));
      },
    }[action]();

    const [waiting, parked] = [
      await casesOn(server.staff, '/tickets'),
      await casesOn(server.staff, '/tickets?view=parked'),
    ];
    for (const each of cases) {
      const row = await rowOf(each);
      expect(row.alertingSince !== null).toBe(each.alerts);
      if (each.alerts || each.isUnseen || each.owedTo || each.isDoubtful)
        expect(waiting).toContain(each.path);
      if (row.status !== 'Resolved') expect([...waiting, ...parked]).toContain(each.path);
      if (parked.includes(each.path))
        expect(row.parkedUntil > server.typed(0).slice(0, 10)).toBe(true);
    }
  }
}

test('every unresolved case is before someone or parked until a day, and an alert lasts until it is taken', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
      const server = await startServer();
      await play(server, steps).finally(server.stop);
    }),
    { seed: 24, numRuns: 6, endOnFailure: true },
  ));
