import { addStaff } from '../features/team/service';
import { buildApp } from '../main/app';
import { runnerOf } from '../platform/db/dialect';
import { openDatabase } from '../platform/db/open';
import { smtpMailer } from '../platform/mail';
import { expoCarrier } from '../platform/push/expo';
import { webCarrier } from '../platform/push/web';
import { CHARITY, clientFor, PASSWORD } from './client';
import { startInbox } from './inbox';
import { dataFolder, freePort, removeFolders } from './machine';
import { sharedPushService } from './push-service';
import { storageOf, storedBytes, templateMadeBy } from './storage';

/** Noon in Singapore. */
export const START = '2027-06-12T04:00:00.000Z';

const migrate = async (storage) => (await openDatabase(storage, { create: true })).close();
let migrated;

let push;
// Or its answers would keep all of a test file in its worker's memory. Playwright has no such global.
globalThis.afterAll?.(() => push?.reset());

/** The real server, database and mail, with a clock that the test moves. */
export async function startServer({
  folder = dataFolder(),
  timeZone = CHARITY.timeZone,
  trustProxy = ['loopback'],
  smtp = {},
  webFolder = `${process.cwd()}/dist/web`,
  smtpUrl = undefined,
  at = START,
  charity = {},
  patience = undefined,
} = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const inbox = await startInbox(smtp);
  push = await sharedPushService();
  const storage = await storageOf(folder, await (migrated ??= templateMadeBy('migrated', migrate)));
  const db = await openDatabase(storage, { create: true, patience });
  const logs = [];
  const routes = [];
  let time = Date.parse(at);
  let ctx;

  const { app, jobs } = buildApp({
    webFolder,
    staffOrigins: [url],
    trustProxy,
    logger: { stream: { write: (line) => logs.push(line) } },
    makeContext: (log) =>
      (ctx = {
        db,
        charity: { ...CHARITY, timeZone, ...charity },
        storage,
        publicUrl: url,
        mailer: smtpMailer(smtpUrl ?? inbox.url, 'hub@example.org'),
        carriers: { expo: expoCarrier(undefined), web: webCarrier(db, url, push.url) },
        log,
        now: () => new Date(time).toISOString(),
      }),
  });
  app.addHook('onRoute', (route) => routes.push(route));
  // A browser's spare connection would keep a stop waiting.
  app.addHook('preClose', async () => app.server.closeAllConnections());
  await app.listen({ port, host: '127.0.0.1' });
  const client = clientFor(
    url,
    () => time,
    async (sql) => (await runnerOf(db.read)(sql, [])).rows,
  );

  async function staffAs(role) {
    const email = `${role}@example.org`;
    await addStaff(ctx.db, { email, role, name: `Sample ${role}`, password: PASSWORD });
    const browser = client.browser();
    await browser.signIn(email);
    return browser;
  }

  const self = {
    ...client,
    ctx,
    folder,
    inbox,
    push,
    logs,
    routes,
    catchUp: jobs.catchUp,
    rows: (table) => ctx.db.read.selectFrom(table).selectAll().execute(),
    /** Fails unless they hold text that is known to be there, so that finding none of another means something. */
    async bytes() {
      const bytes = await storedBytes(folder);
      expect(bytes.includes('caseworker@example.org')).toBe(true);
      return bytes;
    },
    staffAs,
    staff: await staffAs('caseworker'),
    tick: (ms) => void (time += ms),
    /** Moves the clock, and signs the caseworker and `people` in again. */
    async travelTo(instant, ...people) {
      time = new Date(instant).getTime();
      await self.staff.signIn('caseworker@example.org');
      await Promise.all(people.map((person) => person.signInAgain()));
    },
    async stop() {
      await app.close();
      await inbox.stop();
    },
  };
  return self;
}

/** Gives each test a server of its own. */
export function serverForEachTest(options?) {
  const server = {};
  beforeEach(async () => void Object.assign(server, await startServer(options)));
  afterEach(async () => {
    await server.stop();
    removeFolders();
  });
  return server;
}

export function refusal({ status, body }) {
  return [status, body.fields ?? body.code];
}
