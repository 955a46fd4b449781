import {readdirSync} from 'node:fs';
import path from 'node:path';

/** Lists the modules in `directory` that `requestedNames` selects, or all when it is empty. */
export function listModules(
  directory: string,
  requestedNames: string[],
): {name: string; modulePath: string}[] {
  const names = readdirSync(directory).map(fileName => path.parse(fileName).name);
  const unknownName = requestedNames.find(name => !names.includes(name));
  if (unknownName) {
    throw new Error(`Unknown name "${unknownName}"; expected one of ${names.join(', ')}`);
  }
  return (requestedNames.length > 0 ? requestedNames : names).map(name => ({
    name,
    modulePath: path.join(directory, name),
  }));
}
