import {createSmtpMailer} from './auth/mailer';
import {readConfig} from './config';
import {createServer} from './createServer';
import {connectDatabase} from './database/connectDatabase';
import {migrateDatabase} from './database/migrateDatabase';
import {startRetentionJob} from './retention/retentionJob';
import {runCommand} from './runCommand';

runCommand(async () => {
  const config = readConfig(process.env);
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const dependencies = {
    database,
    mailer: createSmtpMailer(config),
    clock: {getCurrentTime: () => new Date()},
    config,
    logStream: process.stdout,
  };
  const server = await createServer(dependencies);
  await server.listen({host: config.HOST, port: config.PORT});
  const stopRetentionJob = startRetentionJob(server, dependencies);

  await new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  await server.close();
  await stopRetentionJob();
  await database.destroy();
});
