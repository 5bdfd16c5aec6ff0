const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "@reduxjs",
  "immer",
  "react-redux",
  "@exodus/bytes",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
};

const esmPattern = `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`;

const unitProject = {
  ...sharedOptions,
  displayName: "unit",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [esmPattern],
  setupFiles: ["<rootDir>/test/support/remove-non-hermes-apis.ts"],
};

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    // lucide-react-native ships .mjs files.
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [esmPattern, ...preset.transformIgnorePatterns.slice(1)],
    setupFiles: [...unitProject.setupFiles, "<rootDir>/test/support/mock-native-modules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/configure-screen-tests.ts"],
  };
}

module.exports = {
  // The first test of a screen suite also transforms every route.
  testTimeout: 600_000,
  // A worker with a larger heap takes longer to exit than Jest waits, and is reported as leaking.
  workerIdleMemoryLimit: "700MB",
  projects: [unitProject, createScreenProject("ios"), createScreenProject("android")],
};
