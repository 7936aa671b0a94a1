import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { showTime } from '../../backoffice/times';
import type { Context } from '../../platform/context';
import { type Entry, gatherParts } from './her-data-parts';

const STYLE = `body{max-width:48rem;margin:2rem auto;padding:0 1rem;font:1rem/1.7 system-ui}
dl{display:grid;grid-template-columns:11rem 1fr;padding-top:1rem;border-top:1px solid #ccc}
dt{color:#555}dd{margin:0;white-space:pre-wrap;overflow-wrap:anywhere}img{max-width:100%}`;

function Value({ value }: { value: Entry[string] }): ReactNode {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' || !value) return value;
  return <img alt="Photo" src={`data:image/jpeg;base64,${value.toString('base64')}`} />;
}

/** All that is held about her, as one page that needs nothing else to open or print. */
export async function herData(ctx: Context, profileId: string): Promise<string> {
  const { name: charity, timeZone: zone } = ctx.charity;
  const parts = await gatherParts(ctx, profileId);
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Personal data</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>{`What ${charity} holds about you`}</h1>
        <p>{`As of ${showTime(ctx.now(), zone)}. Times are in ${zone}. Passwords and PINs are kept in a form that cannot be read.`}</p>
        {parts.map(([title, entries], part) => (
          <section key={part}>
            <h2>{title}</h2>
            {entries.length === 0 && <p>None.</p>}
            {entries.map((entry, index) => (
              <dl key={index}>
                {Object.entries(entry)
                  .filter(([, value]) => value || value === false)
                  .flatMap(([label, value]) => [
                    <dt key={label}>{label}</dt>,
                    <dd key={`${label}.value`}>
                      <Value value={value} />
                    </dd>,
                  ])}
              </dl>
            ))}
          </section>
        ))}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
