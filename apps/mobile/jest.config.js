const preset = require("jest-expo/android/jest-preset");

// A zone with daylight saving, so that local-time rules are tested across its changes.
process.env.TZ = "America/New_York";

const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo/android",
  testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [
    nodeModulesPattern.replace("(?!(", "(?!(sonner-native|"),
    ...otherPatterns,
  ],
  // With an empty cache, the first render of a file transforms the whole app.
  testTimeout: 120_000,
};
