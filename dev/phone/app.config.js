module.exports = require("../createDevAppConfig").createDevAppConfig(["ios", "android"]);
