import {runCommand} from '../../server/src/runCommand';
import {startPreview} from '../preview/startPreview';

// Vite runs in a child process because Jest cannot load it.
runCommand(async () => {
  process.once('disconnect', () => process.exit());
  process.send?.(await startPreview(JSON.parse(process.argv[2] ?? '')));
});
