import { expect } from '@playwright/test';

import { PIN, TICKET } from '../server/testing/client';
import { TEXTS } from '../src/testing/texts';
import { test } from './demo';
import { phoneOn } from './fixtures';

// The demo's charity has two helplines.

async function expectInView(...parts) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
}

async function start(page, demo, language) {
  const t = TEXTS[language];
  const phone = phoneOn(page, demo.url);
  const credentials = { email: 'worker@example.org', password: 'sample123' };
  const { accessToken } = (await demo.guest.post('/auth/login', credentials)).body;
  const asHer = (method, path, body) =>
    demo.guest[method](path, body, { authorization: `Bearer ${accessToken}` });
  await asHer('patch', '/me/profile', { language });
  await phone.open('/sign-in');
  await phone.enterAs(credentials, credentials.password);
  await phone.tab(t.support);
  const staff = demo.browser();
  await staff.signIn('caseworker@example.org', 'sample123');
  return { t, phone, asHer, staff };
}

for (const language of ['en', 'my', 'ta']) {
  test(`at 320 by 568 in ${language}, an urgent thread has half the screen`, async ({
    page,
    demo,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const { t, phone, staff } = await start(page, demo, language);
    await phone.tap(t.tellWithPictures);
    await phone.tick(t.problems.Hurt);
    await phone.tap(t.goOn);
    await phone.tap(t.send);
    await expectInView(phone.text(t.pinOffer), phone.button(t.setPin));
    await staff.must(`${new URL(page.url()).pathname}/reply`, { phrase: 'AreYouSafe' });
    await page.reload();
    await expectInView(
      phone.text(t.ticketAwaitingUser),
      phone.text(t.dangerNotice),
      phone.button(t.call.replace('%{number}', '999')),
      phone.button(t.ourHelpline),
      phone.text(t.phrases.AreYouSafe),
      page.getByRole('radiogroup'),
      phone.field(t.yourReply),
    );
    const height = await phone.text(t.problems.Hurt).evaluate((part) => {
      while (getComputedStyle(part).overflowY !== 'auto') part = part.parentElement;
      return part.clientHeight;
    });
    expect(height).toBeGreaterThanOrEqual(568 / 2);
  });

  test(`at 360 by 640 in ${language}, an unread reply and the PIN pad are in view`, async ({
    page,
    demo,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const { t, phone, asHer, staff } = await start(page, demo, language);
    const { id } = (await asHer('post', '/me/tickets', { ...TICKET, urgency: 'Urgent' })).body;
    await staff.must(`/tickets/${id}/reply`, { body: 'We can help' });
    await page.reload();
    const always = [phone.button(t.tellWithPictures), phone.card(/999/)];
    await expectInView(...always, phone.text(t.unread.replace('%{count}', '1')));
    await asHer('put', '/me/pin', { pin: PIN });
    await page.reload();
    await expectInView(...always, phone.text(t.enterPin), phone.button(t.unlock));
    await phone.tap(t.moreNumbers);
    await expectInView(phone.card(/\+6500000000/), phone.card(/\+6500000002/));
  });
}
