const { version } = require("../package.json");

module.exports = {
  name: "Ringback preview",
  slug: "ringback-preview",
  scheme: "ringback",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
};
