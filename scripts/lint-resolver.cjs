// The import plugin's own resolver ignores a package's `exports`, which is how the rules are reached.
exports.interfaceVersion = 2;
exports.resolve = (source) =>
  source.startsWith('@ultimate-tracker/') ? { found: true, path: require.resolve(source) } : { found: false };
