import {mkdir, rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {runCommand} from '../../server/src/runCommand';
import {startBrowserSession} from '../browser/startBrowserSession';
import {listModules} from '../scripts/listModules';
import {captureVariants, type Scenario} from './captureVariants';

const loadModule = createRequire(__filename);

// Usage: npm run screenshots [-- SCENARIO…]
runCommand(async () => {
  for (const {name, modulePath} of listModules(
    path.join(__dirname, 'scenarios'),
    process.argv.slice(2),
  )) {
    const outputDirectory = path.join('build/screenshots', name);
    await rm(outputDirectory, {recursive: true, force: true});
    await mkdir(outputDirectory, {recursive: true});

    const runScenario: Scenario = loadModule(modulePath).runScenario;
    const session = await startBrowserSession();
    try {
      await runScenario(session, async (app, stateName) => {
        const outputPath = path.join(outputDirectory, `${stateName}.png`);
        await captureVariants(app.page, outputPath);
        console.log(outputPath);
      });
    } finally {
      await session.stopSession();
    }
  }
});
