const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Metro prefers a package's "react-native" entry point to its "main"; Jest does not by default. */
function preferReactNativeEntry(manifest) {
  const entryPoint = manifest['react-native'];
  return typeof entryPoint === 'string' ? {...manifest, main: entryPoint} : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, {...options, packageFilter: preferReactNativeEntry});
