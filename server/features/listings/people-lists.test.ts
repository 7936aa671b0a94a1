import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

test.each([
  ['activity', 'activities', 'bookings', 'cancel', '99'],
  ['course', 'courses', 'enrollments', 'remove', '45'],
])(
  'the people on a large %s come 50 to a page, and removing one stays on the page',
  async (kind, list, places, removal, capacity) => {
    const path = `/${list}/${await server.staff[kind]({ capacity })}`;
    const people = await Promise.all(Array.from({ length: 53 }, () => server.worker()));
    await Promise.all(people.map((her) => her.post(`${path}/${places}`)));
    const pages = [await server.staff.get(path), await server.staff.get(`${path}?page=2`)];
    const listed = pages.map(({ text }) =>
      [...text.matchAll(/\/staff\/people\/([\w-]+)/g)].map(([, id]) => id),
    );
    expect([listed[0].length, listed.flat().sort()]).toEqual([
      50,
      people.map(({ id }) => id).sort(),
    ]);
    expect(pages[0].text).toContain(`href="/staff${path}?page=2"`);
    expect(pages[1].text.match(/Position \d+/g)).toEqual(
      kind === 'course' ? ['Position 6', 'Position 7', 'Position 8'] : null,
    );

    const [action] = new RegExp(`/${places}/[\\w-]+/${removal}`).exec(pages[1].text);
    expect((await server.staff.formIn(pages[1], action).send()).location).toBe(
      `/staff${path}?page=2`,
    );
  },
);
