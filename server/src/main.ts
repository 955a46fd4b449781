import {createSmtpMailer} from './auth/mailer';
import {readConfig} from './config';
import {createServer} from './createServer';
import {connectDatabase} from './database/connectDatabase';
import {migrateDatabase} from './database/migrateDatabase';
import {runCommand} from './runCommand';

runCommand(async () => {
  const config = readConfig(process.env);
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const server = await createServer({
    database,
    mailer: createSmtpMailer(config),
    clock: {getCurrentTime: () => new Date()},
    config,
    logStream: process.stdout,
  });
  await server.listen({host: config.HOST, port: config.PORT});

  await new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  await server.close();
  await database.destroy();
});
