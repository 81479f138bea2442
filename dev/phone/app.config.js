const appConfig = require("../../app.config");

module.exports = { ...appConfig, experiments: { reactCompiler: true } };
