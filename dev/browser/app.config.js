module.exports = require("../createDevAppConfig").createDevAppConfig(["web"]);
