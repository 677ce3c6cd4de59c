module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no `import()`.
    test: { plugins: ['dynamic-import-node'] },
  },
};
