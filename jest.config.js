const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "nativewind",
  "react-redux",
  "@reduxjs",
  "immer",
  "standard-navigation",
  "react-error-boundary",
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/screens/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-mocks.ts"],
    moduleNameMapper,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/*.test.ts"],
      setupFiles: ["<rootDir>/test/support/property-seed.ts"],
      moduleNameMapper,
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
