import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { Pool } from 'pg';

import type { Authenticator } from './auth/sessions';
import type { ChatProvider } from './chat/chat-provider';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { ValibotTypeProvider } from './http/validation';
import type { Mailer } from './mail/mailer';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

export interface ServerContext {
  config: ServerConfig;
  pool: Pool;
  db: Database;
  authenticator: Authenticator;
  /** Null when SMTP_URL is unset. */
  mailer: Mailer | null;
  chatProvider: ChatProvider | null;
}
