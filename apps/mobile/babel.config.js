const path = require("node:path");

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [
    [
      "react-native-unistyles/plugin",
      {
        root: "src",
        autoProcessPaths: [path.join(__dirname, "app"), path.join(__dirname, "src")],
      },
    ],
  ],
};
