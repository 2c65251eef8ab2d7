const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Given the version, Babel imports its helpers instead of copying them into each file.
  transformer: { enableBabelRuntime: babelRuntimeVersion },
});
