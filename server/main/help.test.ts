import { readdirSync } from 'node:fs';

import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();

const helpOn = (text) => /href="\/staff(\/help\/[\w-]+)"[^>]*><svg/.exec(text)?.[1];

/** Follows every link and picture of the manual from its first page, and gives the pages' names. */
async function readAll(colleague) {
  const texts = new Map();
  const links = new Set(['start']);
  for (const link of links) {
    const [name, heading] = link.split('#');
    if (!texts.has(name)) {
      const { status, text } = await colleague.get(`/help/${name}`);
      expect([name, status]).toEqual([name, 200]);
      texts.set(name, text);
      for (const [, next] of text.matchAll(/(?:href|src)="\/staff\/help\/([^"]+)"/g))
        links.add(next);
    }
    if (heading) expect(texts.get(name)).toContain(`id="${heading}"`);
  }
  return [...texts.keys()].sort();
}

test('Help leads to the page about where she is', async () => {
  const admin = await server.staffAs('admin');
  const activity = await server.staff.activity();
  for (const [page, topic] of [
    ['', 'start'],
    [`/activities/${activity}`, 'programme'],
    [`/activities/${activity}/door`, 'door'],
    ['/people?q=Ann', 'members'],
    ['/cash', 'reports'],
    ['/tickets', 'casework'],
    ['/backups', 'director'],
  ])
    expect([page, helpOn((await admin.get(page)).text)]).toEqual([page, `/help/${topic}`]);
  const volunteer = await server.staffAs('volunteer');
  expect(helpOn((await volunteer.get('/today')).text)).toBe('/help/door');
});

test('an admin reaches every page with its picture, and a volunteer only hers', async () => {
  const names = ['start', ...readdirSync('docs/staff').map((file) => file.replace('.md', ''))];
  const withPictures = (pages) => pages.flatMap((name) => [name, `${name}.png`]).sort();
  expect(await readAll(await server.staffAs('admin'))).toEqual(withPictures(names));
  expect(await readAll(await server.staffAs('volunteer'))).toEqual(withPictures(['start', 'door']));
});
