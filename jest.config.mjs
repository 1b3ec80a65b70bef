const shared = {
  modulePathIgnorePatterns: ["<rootDir>/(\\w+/)?dist/"],
  // Jest misreads the nested wildcards in chrono-node's exports.
  moduleNameMapper: {
    "^chrono-node/en$":
      "<rootDir>/node_modules/chrono-node/dist/cjs/locales/en",
  },
};

// These packages ship only ES modules.
const ES_MODULES =
  "uuid|mime|@noble|@scure|@peculiar|asn1js|micro-rsa-dsa-dh|stemmer";

export default {
  // Generous, so that a busy machine makes a test slow and never wrong.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  projects: [
    {
      ...shared,
      displayName: "rules",
      testMatch: ["<rootDir>/*/tests/**/*.test.ts"],
      transform: {
        "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
      setupFiles: ["<rootDir>/common/tests/support/seed.ts"],
    },
    {
      ...shared,
      displayName: "native",
      testMatch: ["<rootDir>/*/tests/**/*.test.tsx"],
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
      transformIgnorePatterns: [
        `/node_modules/(?!(${ES_MODULES}|@?react-native.*|@?expo.*|@react-navigation|standard-navigation|@shopify)/)`,
        "/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/",
      ],
    },
  ],
};
