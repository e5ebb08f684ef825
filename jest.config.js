// A non-UTC time zone exposes code that confuses local dates with UTC dates.
process.env.TZ = "Asia/Tokyo";

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupReactNative.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: "node", testMatch: ["<rootDir>/**/*.test.ts"] },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
