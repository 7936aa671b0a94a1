import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, posix } from 'node:path';

import { Marked } from 'marked';
import { gfmHeadingId } from 'marked-gfm-heading-id';

/** Each page's Markdown file, and its name under /staff/help. */
const PAGES = new Map([
  ['docs/staff.md', 'start'],
  ...readdirSync('docs/staff').map((file) => [`docs/staff/${file}`, posix.parse(file).name]),
]);

function toHtml(file, folder) {
  const resolve = (path) => (path ? posix.join(posix.dirname(file), path) : file);
  const renderer = {
    link({ href, tokens }) {
      const [path, heading] = href.split('#');
      const [page, words] = [PAGES.get(resolve(path)), this.parser.parseInline(tokens)];
      // The hub serves no other document, so a link to one keeps only its words.
      if (!page) return words;
      return `<a href="/staff/help/${page}${heading ? `#${heading}` : ''}">${words}</a>`;
    },
  };
  function walkTokens(token) {
    if (token.type !== 'image') return;
    const name = `${PAGES.get(file)}.png`;
    if (posix.basename(token.href) !== name)
      throw new Error(`${file} can have one picture, which must be named ${name}.`);
    copyFileSync(resolve(token.href), join(folder, name));
    token.href = `/staff/help/${name}`;
  }
  return new Marked(gfmHeadingId(), { renderer, walkTokens }).parse(readFileSync(file, 'utf8'));
}

/** Writes the staff's manual into `folder`, as HTML and pictures for server/main/help.tsx. */
export function buildStaffHelp(folder) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const [file, name] of PAGES)
    writeFileSync(join(folder, `${name}.html`), toHtml(file, folder));
}
