import root from "../../../jest.config.mjs";

export default {
  ...root.projects[0],
  displayName: "system",
  rootDir: "../../..",
  testMatch: ["<rootDir>/desktop/tests/system/*.system.ts"],
  testTimeout: 180_000,
  maxWorkers: 1,
};
