import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifySchemaCompiler } from 'fastify';

/** Coerces path, query and header strings, but no JSON body: there `null` must not become 0. */
export function createValidatorCompiler(): FastifySchemaCompiler<object> {
  const bodyValidator = addFormats(
    new Ajv({ useDefaults: true, removeAdditional: 'all', allowUnionTypes: true }),
  );
  const textValidator = addFormats(new Ajv({ useDefaults: true, coerceTypes: true }));
  return ({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyValidator : textValidator).compile(schema);
}
