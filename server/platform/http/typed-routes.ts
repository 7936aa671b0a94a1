import makeSerialiser, { type Schema } from 'fast-json-stringify';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import { z } from 'zod';

import { parseInput } from '../errors';

interface ZodTypes extends FastifyTypeProvider {
  validator: z.output<this['schema']>;
  serializer: z.output<this['schema']>;
}

/** A route's zod schemas check its input, and type what its handler gets and must give. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypes
>;

export const BY_ID = z.object({ id: z.string() });

/** For a body with two forms, told apart by one field. A union would not say which field is wrong. */
export function eitherBody<With, Without>(
  field: string,
  schemas: { with: z.ZodType<With>; without: z.ZodType<Without> },
): z.ZodType<With | Without> {
  return z.unknown().transform((body) => {
    const hasIt = ((body as Record<string, unknown> | null)?.[field] ?? undefined) !== undefined;
    return parseInput<With | Without>(hasIt ? schemas.with : schemas.without, body);
  });
}

export function withZodSchemas(scope: FastifyInstance): Api {
  scope.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  // Fastify's own serialiser is quicker than zod, and sends only the fields that a record names.
  scope.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let serialise: ((answer: unknown) => string) | undefined;
    // At first use, since making them all would slow every start.
    return (answer) =>
      (serialise ??= makeSerialiser(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema))(
        answer,
      );
  });
  return scope.withTypeProvider<ZodTypes>();
}
