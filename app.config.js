module.exports = require("./config/createAppConfig").createAppConfig(process.env);
