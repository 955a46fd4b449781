import {runCommand} from '../../server/src/runCommand';
import {startPreview} from '../preview/startPreview';

// Vite runs in a child process because Jest cannot load it.
runCommand(async () => {
  process.once('disconnect', () => process.exit());
  // A source edit would otherwise reload the page in the middle of a scenario.
  process.send?.(await startPreview({...JSON.parse(process.argv[2] ?? ''), hasHotReload: false}));
});
