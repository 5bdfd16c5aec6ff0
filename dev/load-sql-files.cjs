// Lets Node scripts import the .sql migrations as text, as Babel's inline-import does for the app.
const { readFileSync } = require("node:fs");

require.extensions[".sql"] = (module, filePath) => {
  module.exports = readFileSync(filePath, "utf8");
};
