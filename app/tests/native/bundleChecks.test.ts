import { appProblems, keyboardProblems } from "../../../scripts/build/checks";

const bundleOf = (...modules) => ({
  bytes: 2_500_000,
  modules: ["/app/src/keyboard.tsx", ...modules],
});

test("a keyboard of React Native and our own code passes", () => {
  expect(
    keyboardProblems(
      bundleOf(
        "/node_modules/react-native/index.js",
        "/node_modules/react/dev/x.js",
        "/node_modules/expo/virtual/streams.js",
        "/node_modules/expo/node_modules/@expo/cli/build/metro-require/require.js",
      ),
    ),
  ).toEqual([]);
});

test("a stand-in or a test helper fails any release bundle", () => {
  expect(
    appProblems(
      bundleOf("/dev/src/fakes/cloud.ts", "/common/tests/support/seed.ts"),
    ),
  ).toEqual([
    "must not hold /dev/src/fakes/cloud.ts",
    "must not hold /common/tests/support/seed.ts",
  ]);
});

test.each([
  "expo",
  "expo-sqlite",
  "react-native-paper",
  "react-native-reanimated",
  "@react-navigation",
  "@tanstack",
  "drizzle-orm",
])("%s fails the keyboard alone", (library) => {
  const bundle = bundleOf(
    `/node_modules/${library}/a.js`,
    `/node_modules/${library}/b.js`,
  );

  expect(keyboardProblems(bundle)).toEqual([`must not hold ${library}`]);
  expect(appProblems(bundle)).toEqual([]);
});

test("a keyboard over 2.5 MB fails", () => {
  expect(keyboardProblems({ ...bundleOf(), bytes: 2_500_100 })).toEqual([
    "is 100 bytes too large",
  ]);
});

test("paths that the check cannot read fail it", () => {
  expect(appProblems({ bytes: 1, modules: ["src/index.tsx"] })).toEqual([
    "lists none of our modules",
  ]);
});
