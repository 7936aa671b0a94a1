import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { KNOWN_FOR_MS, type Visitor } from '../known-places';
import { newToken } from '../secrets';

const BROWSER_COOKIE = 'browser';

export function cookieOptions(ctx: Context, path: string, lifeMs?: number): CookieSerializeOptions {
  // Lax, so that the link in a duty mail opens signed in. The Origin check guards staff's posts.
  const secure = ctx.publicUrl.startsWith('https:');
  return { path, httpOnly: true, sameSite: 'lax', secure, maxAge: lifeMs && lifeMs / 1000 };
}

export function visitorOf({ ip, cookies, headers }: FastifyRequest): Visitor {
  const browser = cookies[BROWSER_COOKIE] ?? '';
  return {
    address: ip,
    browser: /^[\w-]{43}$/.test(browser) ? browser : newToken(),
    userAgent: headers['user-agent'],
  };
}

/** The cookie names no account and opens nothing, so it may outlast a sign-out. */
export function markBrowser(
  ctx: Context,
  reply: FastifyReply,
  path: string,
  { browser }: Visitor,
): void {
  reply.setCookie(BROWSER_COOKIE, browser, cookieOptions(ctx, path, KNOWN_FOR_MS));
}
