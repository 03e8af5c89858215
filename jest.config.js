// A zone west of UTC exposes code that confuses the local day with the UTC day.
process.env.TZ = "America/Los_Angeles";

const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "uuid",
];

// These layers import nothing from React Native, so one preset covers them.
const PLATFORM_INDEPENDENT_TESTS = "<rootDir>/test/(domain|storage|store)/";

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/helpers/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    buildProject("ios"),
    { ...buildProject("android"), testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TESTS] },
  ],
  maxWorkers: "100%",
  // The first render of a file transpiles React Native when the cache is cold.
  testTimeout: 120_000,
};
