const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "p-limit",
  "yocto-queue",
  "quick-lru",
  "nanoevents",
  "react-error-boundary",
];

const shared = (platform) => ({
  roots: ["<rootDir>/test"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Metro takes this entry from the package's "react-native" field, which Jest does not read.
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform }, plugins: ["dynamic-import-node"] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join("|")}))`],
});

const screens = (platform) => ({
  ...shared(platform),
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/test/{app,components,device}/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/hermes.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/support/nativeViews.ts"],
});

module.exports = {
  testTimeout: 60_000,
  // The default spares a core, which on two is half of them.
  maxWorkers: "100%",
  projects: [
    {
      ...shared("ios"),
      displayName: "logic",
      testMatch: ["<rootDir>/test/{contract,theme,locales,utils,services}/**/*.test.ts"],
      setupFiles: ["<rootDir>/test/support/hermes.ts"],
    },
    screens("ios"),
    screens("android"),
  ],
};
