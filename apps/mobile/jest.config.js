const preset = require("jest-expo/android/jest-preset");

// A zone with daylight saving, so that local-time rules are tested across its changes.
process.env.TZ = "America/New_York";

const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;

const sharedConfig = {
  preset: "jest-expo/android",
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
};

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", "/test/acceptance/"],
    },
    {
      ...sharedConfig,
      displayName: "acceptance",
      testMatch: ["<rootDir>/test/acceptance/*.test.tsx"],
      setupFilesAfterEnv: ["<rootDir>/test/acceptance/setup.ts"],
    },
  ],
  // With an empty cache, the first render of a file transforms the whole app.
  testTimeout: 120_000,
};
