// What each picture of the docs shows. A scene uses the demo as a person would, and gives a PNG.
import { Buffer } from 'node:buffer';

import sharp from 'sharp';

const PASSWORD = 'sample123';
const DESK = { viewport: { width: 1040, height: 760 } };
const PHONE = { viewport: { width: 360, height: 740 }, deviceScaleFactor: 1.5, hasTouch: true };

const SAMPLE_SHEET = `Name,Mobile No.,Member ID,Expiry date
Sample Newcomer A,+6500090001,9001,2099-13-45
Sample Newcomer B,+6500090002,9002,
Sample Newcomer C,+6500090003,9003,
`;

async function shoot(page) {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  // Pages that ask the server for news are never idle, so wait for two pictures that are alike.
  let [last, shot] = [undefined, await page.screenshot()];
  for (let tries = 0; tries < 10 && !last?.equals(shot); tries += 1) {
    await page.waitForTimeout(500);
    [last, shot] = [shot, await page.screenshot()];
  }
  return shot;
}

async function follow(page, ...names) {
  for (const name of names) {
    const links = page.locator('main').getByRole('link', { name });
    await links.or(page.getByRole('tab', { name })).first().click();
    await page.waitForLoadState();
  }
}

function staffScene(role, device, path, steps) {
  return async (newPage) => {
    const page = await newPage(device);
    await page.goto('/staff/login');
    await page.getByLabel('Email').fill(`${role}@example.org`);
    await page.getByLabel('Password').fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('button', { name: 'Sign out' }).waitFor();
    const answer = await page.goto(`/staff${path}`);
    if (!answer.ok()) throw new Error(`/staff${path} answered ${answer.status()}.`);
    await steps?.(page);
    await page.evaluate(() => window.scrollTo(0, 0));
    return shoot(page);
  };
}

/** Side by side on the accent colour, each with rounded corners. */
async function inARow(shots) {
  const [{ width, height }, gap] = [await sharp(shots[0]).metadata(), 24];
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="24"/></svg>`,
  );
  const screens = shots.map(async (shot, index) => ({
    input: await sharp(shot)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: gap + index * (width + gap),
    top: gap,
  }));
  const ground = {
    width: gap + shots.length * (width + gap),
    height: height + 2 * gap,
    channels: 3,
    background: '#5b2a6b',
  };
  return sharp({ create: ground })
    .composite(await Promise.all(screens))
    .png()
    .toBuffer();
}

/** Screens are opened by their addresses, so that a new layout does not break the scene. */
async function appScene(newPage) {
  const device = { ...PHONE, deviceScaleFactor: 1.25, timezoneId: 'Asia/Singapore' };
  const signIn = async (email) => {
    const page = await newPage(device);
    await page.goto('/sign-in');
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByRole('tab').first().waitFor();
    return page;
  };
  const screen = async (page, path) => {
    await page.goto(path, { waitUntil: 'networkidle' });
    if (!page.url().includes(path)) throw new Error(`${path} led to ${page.url()}.`);
    return shoot(page);
  };

  const member = await signIn('member@example.org');
  const courses = await (await member.request.get('/api/courses')).json();
  const [course] = courses.items ?? courses;
  const shots = [];
  for (const path of ['/home', '/activities', `/courses/${course.id}`, '/membership'])
    shots.push(await screen(member, path));
  // This sample person reads Burmese.
  shots.push(await screen(await signIn('b@example.org'), '/support/pictures'));
  return inARow(shots);
}

const fullActivity = (tab) => (page) => follow(page, 'Baking in a small group', tab);

export const PICTURES = {
  staff: staffScene('caseworker', { viewport: { width: 1280, height: 800 } }, '/tickets'),
  start: staffScene('coordinator', DESK, ''),
  door: staffScene('volunteer', PHONE, '/today', async (page) => {
    await page.locator('main a[href*="/activities/"]').first().click();
    await page.getByRole('link', { name: 'Walk-in' }).waitFor();
  }),
  programme: staffScene('coordinator', DESK, '/activities', fullActivity(/^Waitlist/)),
  telling: staffScene('coordinator', DESK, '/activities', fullActivity(/^To tell/)),
  courses: staffScene('coordinator', DESK, '/courses', (page) =>
    follow(page, 'Computer basics', 'Attendance'),
  ),
  members: staffScene('coordinator', DESK, '/people', (page) =>
    follow(page, /^Applicants/, 'Sample Person B'),
  ),
  import: staffScene('coordinator', DESK, '/import', async (page) => {
    const file = { name: 'sample.csv', mimeType: 'text/csv', buffer: Buffer.from(SAMPLE_SHEET) };
    await page.getByLabel('Spreadsheet').setInputFiles(file);
    await page.getByRole('button', { name: 'Preview' }).click();
    await page.getByRole('heading', { name: 'Check before you import' }).waitFor();
  }),
  reports: staffScene('coordinator', DESK, '/cash'),
  casework: staffScene(
    'caseworker',
    { viewport: { width: 1200, height: 860 } },
    '/tickets',
    (page) => follow(page, /Someone hits me/),
  ),
  'on-call': staffScene('caseworker', PHONE, '/on-call'),
  'her-data': staffScene('caseworker', DESK, '/people?q=member@example.org', (page) =>
    follow(page, 'Sample Member', 'Her data'),
  ),
  director: staffScene('admin', DESK, '/team'),
  app: appScene,
};
