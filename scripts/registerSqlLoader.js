// Lets Node scripts import .sql migrations as strings, as babel-plugin-inline-import does in the app.
const { readFileSync } = require("node:fs");

require.extensions[".sql"] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, "utf8");
};
