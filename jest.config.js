// Packages that publish untranspiled source.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "gifted-charts-core",
]

const baseProject = {
  testEnvironment: "<rootDir>/test/environment.js",
  moduleNameMapper: { "\\.css$": "<rootDir>/test/empty-module.js", "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
}

const appProject = { ...baseProject, setupFilesAfterEnv: ["<rootDir>/test/setup-app.ts"] }

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...baseProject, displayName: "unit", preset: "jest-expo/ios", testMatch: ["**/*.test.ts"] },
    { ...appProject, displayName: "ios", preset: "jest-expo/ios", testMatch: ["**/*.test.tsx"] },
    {
      ...appProject,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["**/test/acceptance/*.test.tsx"],
    },
  ],
}
