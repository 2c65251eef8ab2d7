const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** SQLite is an ES module, which Jest's sandbox cannot load. So it is loaded here and handed in. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { tsImport } = await import('tsx/esm/api');
    const { memorySql } = await tsImport('../../support/memorySql.ts', __filename);
    this.global.memorySql = memorySql;
  }
};
