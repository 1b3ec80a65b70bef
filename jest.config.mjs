const shared = { modulePathIgnorePatterns: ["<rootDir>/(\\w+/)?dist/"] };

export default {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: "rules",
      testMatch: ["<rootDir>/*/tests/**/*.test.ts"],
      transform: {
        "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }],
      },
      // These packages ship only ES modules.
      transformIgnorePatterns: [
        "/node_modules/(?!(uuid|mime|@noble|@scure|@peculiar|asn1js|micro-rsa-dsa-dh)/)",
      ],
      setupFiles: ["<rootDir>/common/tests/support/seed.ts"],
    },
    {
      ...shared,
      displayName: "native",
      testMatch: ["<rootDir>/*/tests/**/*.test.tsx"],
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
    },
  ],
};
