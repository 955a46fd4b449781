import {randomUUID} from 'node:crypto';
import {parseArgs} from 'node:util';
import {officerSchema} from '@curbmark/domain/officer';
import {readDatabaseUrl} from './config';
import {connectDatabase} from './database/connectDatabase';
import {migrateDatabase} from './database/migrateDatabase';
import {saveOfficer} from './officers/queries';
import {runCommand} from './runCommand';

const USAGE = 'Usage: npm run create-supervisor -- --email E --name N --badge-no B';

runCommand(async () => {
  const {values} = parseArgs({
    options: {email: {type: 'string'}, name: {type: 'string'}, 'badge-no': {type: 'string'}},
  });
  const result = officerSchema.safeParse({
    id: randomUUID(),
    email: values.email,
    name: values.name,
    badgeNo: values['badge-no'],
    role: 'supervisor',
    active: true,
  });
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
    throw new Error(`Missing or invalid: ${fieldNames.join(', ')}\n${USAGE}`);
  }

  const database = await connectDatabase(readDatabaseUrl(process.env));
  await migrateDatabase(database);
  await saveOfficer(database, result.data);
  await database.destroy();
  console.log(`Created supervisor ${result.data.email}`);
});
