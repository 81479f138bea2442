const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");

const { createTransformer } = require("babel-jest");

function computeHash(parts) {
  return createHash("sha1").update(parts.join("\0")).digest("hex");
}

const toolchainHash = computeHash(
  ["babel.config.js", "package-lock.json"].map((file) => readFileSync(file)),
);

/**
 * babel-jest's own cache key covers the whole project configuration, so the ios and acceptance
 * projects would each compile React Native. This key lets them share the result.
 */
exports.createTransformer = ({ platform }) => ({
  process: createTransformer({ caller: { name: "metro", bundler: "jest", platform } }).process,
  getCacheKey: (source, filePath, { instrument }) =>
    computeHash([toolchainHash, platform, instrument, filePath, source]),
});
