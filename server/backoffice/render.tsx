import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { Refusal } from '../platform/errors';
import { type FormState, type FormValues, readForm } from './form-state';
import { Page } from './page';
import { Viewer } from './viewer';

export function show(reply: FastifyReply, page: ReactElement): FastifyReply {
  const { staff, url } = reply.request;
  const html = renderToStaticMarkup(<Viewer value={{ staff, url }}>{page}</Viewer>);
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}

export function showRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  return show(
    reply.code(refusal.status).headers(refusal.headers),
    <Page
      title={refusal.status === 404 ? 'Not found' : 'That did not work'}

      narrow
    >
      <p>{refusal.message}</p>
      <a href="/staff">Back to the overview</a>
    </Page>,
  );
}

/**
 * Runs a posted form's action and goes to the address it returns.
 * If the rules refuse it, shows `page` again with what was typed and why.
 */
export async function submit(
  reply: FastifyReply,
  page: (form: FormState) => ReactElement | Promise<ReactElement>,
  action: (values: FormValues) => Promise<string>,
): Promise<FastifyReply> {
  const values = readForm(reply.request.body);
  try {
    return reply.redirect(await action(values), 303);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'NOT_FOUND') throw error;
    const shown = await page({ values, errors: error.details.fields ?? {}, notice: error.message });
    return show(reply.code(error.status).headers(error.headers), shown);
  }
}

type RecordAction = (values: FormValues) => Promise<void>;

/** Makes a `submit` for actions that lead back to a record's own page, under `list`. */
export function submitTo(
  list: string,
  page: (id: string, form: FormState) => Promise<ReactElement>,
): (reply: FastifyReply, id: string, action: RecordAction) => Promise<FastifyReply> {
  return (reply, id, action) =>
    submit(
      reply,
      (form) => page(id, form),
      async (values) => {
        await action(values);
        return `${list}/${id}`;
      },
    );
}
