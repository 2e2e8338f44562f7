import type { FastifySchemaCompiler, FastifyTypeProvider } from 'fastify';
import type * as v from 'valibot';

import { listPathKeys } from '@/lib/contract/describe-issues';
import { parseWithRedactedIssues } from '@/lib/contract/parse-input';

type SchemaOutput<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : unknown;

/** Types each handler's request and reply by its route's schemas. */
export interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: SchemaOutput<this['schema']>;
  serializer: SchemaOutput<this['schema']>;
}

export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema, httpPart }) =>
  (input) => {
    const result = parseWithRedactedIssues(schema, input);
    if (result.success) return { value: result.output };
    const messages = result.issues.map(
      (issue) => `${httpPart}/${listPathKeys(issue).join('/')} ${issue.message}`,
    );
    return { error: new Error(messages.join(', ')) };
  };
