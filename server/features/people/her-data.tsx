import { setImmediate } from 'node:timers/promises';

import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { type Copy, type Entry, gatherParts } from './her-data-parts';

const STYLE = `body{max-width:48rem;margin:2rem auto;padding:0 1rem;font:1rem/1.7 system-ui}
h1,h2{line-height:1.3}
dl{display:grid;grid-template-columns:min(11rem,35%) minmax(0,1fr);gap:.25rem .75rem;padding-top:1rem;border-top:1px solid #ccc}
dt{color:#555}dd{margin:0;white-space:pre-wrap;overflow-wrap:anywhere}img,audio{max-width:100%}`;
const HEAD = `<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Personal data</title><style>${STYLE}</style>`;

function Value({ value }: { value: Entry[string] }): ReactNode {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' || !value) return value;
  const src = `data:${value.type};base64,${value.bytes.toString('base64')}`;
  return value.type.startsWith('image/') ? (
    <img alt="Photo" src={src} />
  ) : (
    <audio controls src={src} />
  );
}

function Facts({ entry }: { entry: Entry }): ReactElement {
  return (
    <dl>
      {Object.entries(entry)
        .filter(([, value]) => value || value === false)
        .flatMap(([label, value]) => [
          <dt key={label}>{label}</dt>,
          <dd key={`${label}.value`}>
            <Value value={value} />
          </dd>,
        ])}
    </dl>
  );
}

/**
 * What is held about her, as one page that needs nothing else to open or print. It is made an
 * entry at a time, as it is sent, so that her attachments are never in memory together.
 */
export async function* herData(
  ctx: Context,
  profileId: string,
  copy: Copy,
): AsyncGenerator<string> {
  const { name: charity, timeZone: zone } = ctx.charity;
  yield `<!doctype html><html lang="en"><head>${HEAD}</head><body>`;
  yield renderToStaticMarkup(
    <>
      <h1>{`What ${charity} holds about you`}</h1>
      <p>{`As of ${showTime(ctx.now(), zone)}. Times are in ${zone}. Passwords and PINs are kept in a form that cannot be read.`}</p>
      {copy === 'hers' && <p>This copy leaves out any working notes and logs that staff keep.</p>}
    </>,
  );
  for await (const [title, entries] of gatherParts(ctx, profileId, copy)) {
    yield `<section>${renderToStaticMarkup(<h2>{title}</h2>)}`;
    if (Array.isArray(entries) && entries.length === 0) yield '<p>None.</p>';
    for await (const entry of entries) {
      yield renderToStaticMarkup(<Facts entry={entry} />);
      // SQLite answers at once, so nothing else would let other requests in.
      await setImmediate();
    }
    yield '</section>';
  }
  yield '</body></html>';
}
