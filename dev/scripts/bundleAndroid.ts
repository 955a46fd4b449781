import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from '../../server/src/runCommand';
import {TEST_LOGINS} from '../seed/testLogins';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/index.android.hbc`;
const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertBundleIsShippable(): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8'));
  const bundle = readFileSync(BUNDLE_PATH, 'utf8');
  const findings = [
    ...sources.filter(source => /^(dev|test|server)[\\/]/.test(path.relative('.', source))),
    ...TEST_LOGINS.map(({email}) => email).filter(email => bundle.includes(email)),
  ];
  if (findings.length > 0) {
    throw new Error(`${BUNDLE_PATH} must not contain: ${findings.join(', ')}`);
  }
}

runCommand(async () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${BUNDLE_PATH}.map`,
      `--assets-dest=${OUTPUT_DIRECTORY}/res`,
    ],
    {stdio: 'inherit'},
  );
  assertBundleIsShippable();
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', BYTECODE_PATH, BUNDLE_PATH],
    {stdio: 'inherit'},
  );
  console.log(`Wrote ${BYTECODE_PATH}`);
});
