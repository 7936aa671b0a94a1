// Where she was going when she was asked to sign in.

import type { FastifyReply } from 'fastify';

import { ifStaffPage } from '../../backoffice/form-state';
import type { Context } from '../../platform/context';
import { cookieOptions } from '../../platform/http/cookies';
import { readKeptForm } from './kept-form';
import { BETWEEN_STEPS_MS } from './second-step';

const RETURN_COOKIE = 'staff_return';

export function noteWayBack(ctx: Context, reply: FastifyReply): void {
  const { method, url } = reply.request;
  // Not its query, which may be a search for someone.
  const wanted = method === 'GET' && ifStaffPage(url.split('?')[0]);
  if (wanted)
    reply.setCookie(RETURN_COOKIE, wanted, cookieOptions(ctx, '/staff', BETWEEN_STEPS_MS));
}

export function goBack(ctx: Context, reply: FastifyReply, keptForm: string | null): FastifyReply {
  const noted = reply.request.cookies[RETURN_COOKIE];
  if (noted) reply.clearCookie(RETURN_COOKIE, cookieOptions(ctx, '/staff'));
  return reply.redirect(readKeptForm(keptForm)?.page ?? ifStaffPage(noted) ?? '/staff', 303);
}
