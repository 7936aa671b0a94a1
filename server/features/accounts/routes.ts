import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  credentialsInput,
  forgotPasswordInput,
  profileChangeInput,
  profileRecord,
  refreshInput,
  registrationInput,
  resetPasswordInput,
  signedInRecord,
  tokensRecord,
} from '@contract/accounts';

import type { Context } from '../../platform/context';
import { parseInput } from '../../platform/errors';
import { answers, PUBLIC } from '../../platform/http/route-options';
import { countSignInFrom } from '../../platform/rate-limits';
import { requestPasswordReset, resetPassword } from './password-reset';
import { changeProfile, getProfile, register, signIn } from './service';
import { endSession, refreshSession } from './sessions';

export function accountRoutes(api: FastifyInstance, ctx: Context): void {
  const limited = {
    ...PUBLIC,
    preHandler: (request: FastifyRequest) => countSignInFrom(ctx, request.ip),
  };

  api.post('/auth/register', { ...limited, ...answers(signedInRecord) }, async (request, reply) => {
    reply.code(201);
    return register(ctx, parseInput(registrationInput, request.body));
  });

  api.post('/auth/login', { ...limited, ...answers(signedInRecord) }, async (request) =>
    signIn(ctx, parseInput(credentialsInput, request.body)),
  );

  api.post('/auth/refresh', { ...PUBLIC, ...answers(tokensRecord) }, async (request) =>
    refreshSession(ctx, parseInput(refreshInput, request.body).refreshToken),
  );

  api.post('/auth/logout', PUBLIC, async (request, reply) => {
    await endSession(ctx, parseInput(refreshInput, request.body).refreshToken);
    reply.code(204);
  });

  api.post('/auth/forgot-password', PUBLIC, async (request, reply) => {
    await requestPasswordReset(ctx, parseInput(forgotPasswordInput, request.body).email);
    reply.code(204);
  });

  api.post('/auth/reset-password', PUBLIC, async (request, reply) => {
    await resetPassword(ctx, parseInput(resetPasswordInput, request.body));
    reply.code(204);
  });

  api.get('/me/profile', answers(profileRecord), async (request) =>
    getProfile(ctx.db.read, request.profileId),
  );

  api.patch('/me/profile', answers(profileRecord), async (request) =>
    changeProfile(ctx, request.profileId, parseInput(profileChangeInput, request.body)),
  );
}
