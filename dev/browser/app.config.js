const { name, scheme, slug, version } = require("../../app.config");

module.exports = {
  name,
  scheme,
  slug,
  version,
  platforms: ["web"],
  experiments: { reactCompiler: true },
};
