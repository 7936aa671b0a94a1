import type { FastifyRequest } from 'fastify';
import { type ReactElement, type ReactNode, use } from 'react';
import { z } from 'zod';

import { PAGE_SIZE } from '@contract/limits';

import type { Slice } from '../platform/paging';
import { CurrentForm, type FormState } from './form-state';
import { showCount } from './parts';
import { pageAddress, Viewer } from './viewer';

const MAX_PAGE = 10_000;

const listQuery = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE).catch(1),
  view: z.string().catch(''),
});
export type ListQuery = z.infer<typeof listQuery> & { pageName: string };

function searchOf(address: string): URLSearchParams {
  return new URL(address, 'http://staff').searchParams;
}

/** A second list on a page needs a `pageName` of its own. */
export function readListQuery(request: FastifyRequest, pageName = 'page'): ListQuery {
  const given = Object.fromEntries(searchOf(pageAddress(request)));
  return { ...listQuery.parse({ ...given, page: given[pageName] }), pageName };
}

/** Reads a page's query. Where that is bad there is no filter, and the form says why. */
export function readFilter<Filter>(
  schema: z.ZodType<Filter>,
  request: FastifyRequest,
): { filter: Filter | undefined; form: FormState } {
  const values = Object.fromEntries(searchOf(pageAddress(request)));
  const { data, error } = schema.safeParse(values);
  const errors = (error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]);
  return { filter: data, form: { values, errors: Object.fromEntries(errors.reverse()) } };
}

/** A form that changes nothing, and only chooses what its page shows. */
export function FilterForm(props: {
  action: string;
  button: string;
  form: FormState;
  children: ReactNode;
}): ReactElement {
  return (
    <form className="filter" action={props.action}>
      <CurrentForm value={props.form}>{props.children}</CurrentForm>
      <button>{props.button}</button>
    </form>
  );
}

export interface Paged<Row> {
  rows: Row[];
  hasMore: boolean;
}

export async function readPage<Row>(
  page: number,
  read: (slice: Slice) => Promise<Row[]>,
  size = PAGE_SIZE,
): Promise<Paged<Row>> {
  const rows = await read({ limit: size + 1, offset: (page - 1) * size });
  return { rows: rows.slice(0, size), hasMore: rows.length > size };
}

export function Pager({
  query,
  hasMore,
}: {
  query: ListQuery;
  hasMore: boolean;
}): ReactElement | null {
  const { url } = use(Viewer);
  const linkTo = (page: number): string => {
    const search = searchOf(url);
    search.set(query.pageName, String(page));
    return `${url.split('?')[0]}?${search}`;
  };
  if (query.page === 1 && !hasMore) return null;
  return (
    <p className="buttons pager">
      {query.page > 1 && <a href={linkTo(query.page - 1)}>← Previous page</a>}
      {hasMore && <a href={linkTo(query.page + 1)}>Next page →</a>}
    </p>
  );
}

/** `views` maps each value of `?view=` to its name; the default view's value is empty. */
export function Views(props: {
  views: Record<string, string>;
  current: string | undefined;
  counts?: Record<string, number>;
}): ReactElement {
  return (
    <nav className="views" aria-label="Views">
      {Object.entries(props.views).map(([view, name]) => (
        <a key={view} href={`?view=${view}`} aria-current={view === props.current && 'page'}>
          {name}
          {props.counts && <span className="total"> {showCount(props.counts[view] ?? 0)}</span>}
        </a>
      ))}
    </nav>
  );
}
