import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Mailer} from './auth/mailer';
import type {ServerConfig} from './config';
import type {Database} from './database/schema';

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  clock: {getCurrentTime(): Date};
  config: ServerConfig;
  /** Receives one JSON line per log entry. Without it the server does not log. */
  logStream?: {write(line: string): void};
}

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
