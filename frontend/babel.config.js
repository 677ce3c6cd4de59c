// Every import runs when it is first used. Metro's inline requires leave out default imports, and so
// would start all of react-native-web's components at launch.
const web = { lazyImports: () => true };

module.exports = {
  presets: [['babel-preset-expo', { web }]],
  env: {
    // Imports only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no `import()`.
    test: { plugins: ['dynamic-import-node'] },
  },
};
