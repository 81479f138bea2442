const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** Returns Expo's default configuration, watching the whole repository. */
module.exports = function createMetroConfig(projectDirectory) {
  return {
    ...getDefaultConfig(projectDirectory),
    watchFolders: [path.resolve(__dirname, "../..")],
  };
};
