const appJson = require("../app.json");

// Expo resolves plugin and asset paths against the project directory, which here is dev/.
function rebaseRelativePath(_key, value) {
  return typeof value === "string" && value.startsWith("./") ? `../${value.slice(2)}` : value;
}

module.exports = JSON.parse(JSON.stringify(appJson), rebaseRelativePath);
