import { inputErrorOf } from '@single-shift/rules';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { invalidInput, notFound } from '../problem.ts';

/** A form submits its untouched fields as `name=`. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Makes the routes' zod schemas check what comes in and trim what goes out. */
export function applyZodSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (given: object | null) => {
    const input = httpPart === 'querystring' ? withoutBlanks(given ?? {}) : (given ?? {});
    const { data, error } = schema.safeParse(input, { reportInput: true });
    if (!error) return { value: data };
    return {
      error: httpPart === 'params' ? notFound() : invalidInput(error.issues.map(inputErrorOf)),
    };
  });

  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  // Many clients name JSON on every POST, also on an action that has nothing to send.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
}

/** What a file is must be judged from its bytes, whatever its sender calls it. */
export function acceptAnyBytes(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
}
