import { expect, test as base } from '@playwright/test';

import { connect } from '../server/platform/db/sqlite/connection';
import { PASSWORD, PIN } from '../server/testing/client';
import { startCharity } from '../server/testing/command';
import { startInbox } from '../server/testing/inbox';
import { removeFolders } from '../server/testing/machine';
import { startPushService } from '../server/testing/push-service';
import { TEXTS } from '../src/testing/texts';

export { expect };

/** The app in one browser page, used as she would: by what is written on the screen. */
export function phoneOn(page, url) {
  const self = {
    page,
    open: (path = '/') => page.goto(url + path),
    button: (name) => page.getByRole('button', { name, exact: true }),
    tap: (name) => self.button(name).click(),
    card: (name) => page.getByRole('button', { name }),
    tab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    sees: (text) => expect(self.text(text).first()).toBeVisible(),
    async fill({ Nationality, ...values }) {
      if (Nationality) await self.choose(Nationality);
      for (const [label, value] of Object.entries(values)) await self.field(label).fill(value);
    },
    async enterAs({ email }, password = PASSWORD) {
      await self.fill({ Email: email, Password: password });
      await self.tap('Sign in');
    },
    /** Signs in, and waits until Home has all its data. */
    async signIn(person, { hasPin = false } = {}) {
      await self.open('/sign-in');
      await self.enterAs(person);
      for (const name of [
        'schedule',
        'membership',
        hasPin ? 'profile' : 'tickets',
        'notices',
        'charity',
      ]) {
        await expect.poll(self.storage).toContain(`/${name}"`);
      }
    },
    async signOut() {
      await self.tab('Profile');
      await self.tap('Sign out');
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await self.sees('Browse as guest');
    },
    async book() {
      await self.tap('Book');
      await self.tap('Yes, book');
    },
    async enterPin(done = 'Unlock', pin = PIN) {
      for (const digit of pin) await self.tap(digit);
      await self.tap(done);
    },
    async addPhoto(buffer, [add, choose] = ['Add a photo', 'Choose from gallery']) {
      await self.tap(add);
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), self.tap(choose)]);
      await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    tick: (name) => page.getByRole('checkbox', { name, exact: true }).click(),
    /** Records for a second, and leaves the note unsent. */
    async record(t = TEXTS.en) {
      await self.tap(t.recordVoice);
      await expect(page.getByText(new RegExp(`${t.recording} 0:0[1-9]`))).toBeVisible();
      await self.tap(t.stop);
      await expect(self.button(t.listen).last()).toBeVisible();
    },
    async writeTicket(subject = 'My salary is late') {
      await self.choose('Employment');
      await self.fill({ Subject: subject, Description: 'I was not paid last month.' });
    },
    /** The app's own files still load, as they do from a phone or the service worker. */
    loseSignal: () => page.route('**/api/**', (route) => route.abort()),
    regainSignal: () => page.unroute('**/api/**'),
    /** The server gets the next write to `url`, and its answer never arrives. Nor does any other. */
    async loseAnswerTo(url) {
      let isLost = false;
      await page.route('**/api/**', async (route) => {
        const request = route.request();
        if (!isLost && (request.method() === 'GET' || !request.url().includes(url)))
          return route.fallback();
        if (!isLost) {
          isLost = true;
          await route.fetch();
        }
        await route.abort();
      });
    },
    /** Holds back the next answer from `url`. Gives a wait for it, which gives the way to let it through. */
    async delayAnswerFrom(url) {
      const held = [];
      let isTaken = false;
      await page.route(`**/api/${url}`, async (route) => {
        if (isTaken) return route.fallback();
        isTaken = true;
        const response = await route.fetch();
        held.push(() => route.fulfill({ response }));
      });
      return () =>
        expect
          .poll(() => held)
          .toHaveLength(1)
          .then(() => held[0]);
    },
    /** Her next places hold a course with no sessions, which no screen can draw. */
    crashNext() {
      const json = {
        activities: [],
        courses: [{ id: 'bad', myEnrollment: { status: 'Enrolled' } }],
      };
      return page.route('**/api/me/places*', (route) => route.fulfill({ json }), { times: 1 });
    },
    /** As when she changes to another app, and comes back. */
    setHidden: (isHidden) =>
      page.evaluate((hidden) => {
        const visibilityState = hidden ? 'hidden' : 'visible';
        for (const [name, value] of Object.entries({ hidden, visibilityState }))
          Object.defineProperty(document, name, { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }, isHidden),
    words: () => page.getByRole('main').innerText(),
    storage: () => page.evaluate(() => JSON.stringify({ ...localStorage })),
  };
  return self;
}

export async function signInAsStaff(page, url, password = PASSWORD, role = 'caseworker') {
  await page.goto(`${url}/staff`);
  await page.getByLabel('Email').fill(`${role}@example.org`);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
}

/** Each test gets the built server, on a database of its own. */
export const test = base.extend({
  server: async ({}, provide) => {
    const inbox = await startInbox();
    const push = await startPushService();
    const server = await startCharity({ SMTP_URL: inbox.url, ...push.env });
    const sql = (statement) => connect(server.env.DATA_DIR).exec(statement).close();
    await provide({
      ...server,
      inbox,
      push,
      sql,
      expireAccessTokens: () => sql('delete from accessTokens'),
      expireSessions: () => sql('delete from accessTokens; delete from refreshTokens'),
    });
    await server.stop('SIGKILL');
    await inbox.stop();
    push.stop();
    removeFolders();
  },
  phone: async ({ page, server }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(phoneOn(page, server.url));
    expect(crashes).toEqual([]);
  },
  otherPhone: async ({ browser, server }, provide) => {
    const page = await browser.newPage();
    await provide(phoneOn(page, server.url));
    await page.close();
  },
  office: async ({ otherPhone: { page }, server }, provide) => {
    await signInAsStaff(page, server.url);
    await provide({
      page,
      follow: (name) => page.getByRole('link', { name }).first().click(),
      press: (name) => page.getByRole('button', { name, exact: true }).click(),
      async fill(values) {
        for (const [label, value] of Object.entries(values))
          await page.getByLabel(label, { exact: true }).fill(value);
      },
    });
  },
});
