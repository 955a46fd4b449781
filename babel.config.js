module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro rejects zod's `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The FormatJS polyfills use static class blocks.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Metro rejects the computed `import()` in Kysely's FileMigrationProvider.
      test: filename => /node_modules[\\/]kysely[\\/]/.test(filename ?? ''),
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ],
};
