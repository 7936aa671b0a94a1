import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const DOCUMENTS = ['.', 'docs', 'docs/staff', 'bench'].flatMap((folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.md'))
    .map((name) => join(folder, name)),
);

const prose = (file) => readFileSync(file, 'utf8').replace(/```.*?```/gs, '');

/** As GitHub names them. */
const anchorsIn = (file) =>
  [...prose(file).matchAll(/^#+ (.*)$/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

const LINKS = DOCUMENTS.flatMap((from) =>
  [...prose(from).matchAll(/\]\((?!\w+:)([^)#]*)#?([^)]*)\)/g)].map(([, path, anchor]) => ({
    from,
    to: path ? join(dirname(from), path) : from,
    anchor,
  })),
);

test('every link and picture in the docs leads somewhere', () => {
  expect(LINKS.length).toBeGreaterThan(50);
  expect(
    LINKS.filter(
      ({ to, anchor }) => !existsSync(to) || (anchor && !anchorsIn(to).includes(anchor)),
    ),
  ).toEqual([]);
});

test('every picture is shown on some page', () => {
  const pictures = readdirSync('docs/images').map((name) => join('docs/images', name));
  expect(pictures.filter((picture) => !LINKS.some(({ to }) => to === picture))).toEqual([]);
});
