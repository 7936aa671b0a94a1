import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { Refusal } from '../platform/errors';
import { toRefusal } from '../platform/http/to-refusal';
import { newToken } from '../platform/secrets';
import { returnedForm } from './form-state';
import { Page } from './page';
import { StaleForm } from './shown';
import { pageAddress, Viewer } from './viewer';

export function show(reply: FastifyReply, page: ReactElement): FastifyReply {
  const { staff, returned, done, frame } = reply.request;
  const visit = {
    staff,
    returned,
    done,
    frame,
    url: pageAddress(reply.request),
    formKey: newToken(),
    followsPost: reply.request.method === 'POST' || Boolean(returned) || typeof done === 'string',
  };
  const render = (isFormGone: boolean): string =>
    renderToStaticMarkup(<Viewer value={{ ...visit, isFormGone }}>{page}</Viewer>);
  let html = render(false);
  if (returned && !html.toLowerCase().includes(`action="${returned.action.toLowerCase()}"`))
    html = render(true);
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}

/** For when no record's page can be shown. Whatever was posted is still given back. */
export function showRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (reply.request.staff && reply.request.body)
    reply.request.returned = returnedForm(reply.request);
  return show(
    reply.code(refusal.status).headers(refusal.headers),
    <Page
      title={refusal.status === 404 ? 'Not found' : 'That did not work'}
      intro={refusal.message}
      narrow
    >
      <a href="/staff">Back to the overview</a>
    </Page>,
  );
}

/** Shows `page` again with what was typed, and why it was not carried out. */
export async function sendBack(
  reply: FastifyReply,
  error: unknown,
  page: () => ReactElement | Promise<ReactElement>,
): Promise<FastifyReply> {
  const refusal = toRefusal(error, reply.request);
  if (refusal.code === 'NOT_FOUND') throw refusal;
  reply.request.returned = {
    ...returnedForm(reply.request, refusal),
    ...(refusal instanceof StaleForm && refusal.returned),
  };
  const shown = await page();
  return show(reply.code(refusal.status).headers(refusal.headers), shown);
}
