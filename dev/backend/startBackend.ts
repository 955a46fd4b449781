import {createSmtpMailer} from '../../server/src/auth/mailer';
import {readConfig} from '../../server/src/config';
import {createServer} from '../../server/src/createServer';
import {connectDatabase} from '../../server/src/database/connectDatabase';
import {migrateDatabase} from '../../server/src/database/migrateDatabase';
import type {Server, ServerDependencies} from '../../server/src/dependencies';
import {createAdjustableClock, type AdjustableClock} from '../standIns/clock';
import {createScratchDatabase} from './databases';
import {startMailCatcher, type MailCatcher} from './mailCatcher';

/** 1:30 PM in the seed's time zone. */
export const SCRATCH_START_TIME = new Date('2027-01-08T21:30:00Z');

/** The real server with a mail catcher and an adjustable clock. */
export interface Backend extends ServerDependencies {
  apiUrl: string;
  clock: AdjustableClock;
  mailCatcher: MailCatcher;
  server: Server;
  stopBackend(): Promise<void>;
}

export interface BackendOptions extends Pick<ServerDependencies, 'logStream'> {
  clock?: AdjustableClock;
  /** Overrides the server's environment variables. */
  environment?: Record<string, string>;
}

export async function startBackend(
  databaseUrl: string,
  {clock = createAdjustableClock(SCRATCH_START_TIME), environment, logStream}: BackendOptions = {},
): Promise<Backend> {
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const mailCatcher = await startMailCatcher();
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Curbmark <parking@example.org>',
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    ...environment,
  });
  const dependencies = {database, mailer: createSmtpMailer(config), clock, config, logStream};
  const server = await createServer(dependencies);

  return {
    ...dependencies,
    apiUrl: await server.listen({host: config.HOST, port: config.PORT}),
    mailCatcher,
    server,
    async stopBackend() {
      await server.close();
      await mailCatcher.stopCatcher();
      await database.destroy();
    },
  };
}

/** Starts a backend on a new, empty database, which `stopBackend` drops. */
export async function startScratchBackend(options?: BackendOptions): Promise<Backend> {
  const {databaseUrl, dropDatabase} = await createScratchDatabase();
  const backend = await startBackend(databaseUrl, options);
  return {
    ...backend,
    async stopBackend() {
      await backend.stopBackend();
      await dropDatabase();
    },
  };
}
