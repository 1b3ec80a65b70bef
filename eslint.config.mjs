import { readdirSync } from "node:fs";
import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const tests = ["**/tests/**", "e2e/**"];
const features = readdirSync(new URL("app/src/features", import.meta.url));

const workspaces = (...names) => ({
  regex: `^@jackdaw/(${names.join("|")})(/|$)`,
  message:
    "Imports run one way: dev → app → keyboard → common, and dev → desktop → common.",
});
const farRelatives = {
  regex: "^\\.\\./\\.\\./",
  message: "Import from further than one folder up by package name: @jackdaw/…",
};
const reactAndExpo = {
  regex: "^(@?react|@?expo|zustand$)",
  message: "This code runs without React or Expo.",
};
const node = { regex: "^node:", message: "This code runs on phones." };
const heavyweights = {
  regex:
    "^(@?expo|react-native-|@react-navigation|@tanstack|@shopify|drizzle-orm|@jackdaw/common/(database|history))",
  message: "The keyboard has no memory to spare for this.",
};
const otherFeatures = (feature) => ({
  regex: `^@jackdaw/app/src/features/(?!${feature}/)\\w+/`,
  message: "Use what the other feature's index exports.",
});

/** The folders of `common`. Each may import only those before it. */
const SUBJECTS = [
  "system",
  "theme",
  "translations",
  "clips",
  "actions",
  "settings",
  "search",
  "capture",
  "database",
  "history",
  "finds",
  "insights",
  "handoff",
  "sync",
  "purchases",
  "core",
];
const laterSubjects = (subject) => ({
  regex: `^(@jackdaw/common|\\.\\.)/(${SUBJECTS.slice(SUBJECTS.indexOf(subject) + 1).join("|")})(/|$)`,
  message: `The folders of common depend one way: ${SUBJECTS.toReversed().join(" → ")}.`,
});
const historyInsides = (start) => ({
  regex: `^${start}/history/`,
  message: "Use what the history's index exports.",
});

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [farRelatives, ...patterns] },
    ],
  },
});

const outsideCommon = [
  workspaces("app", "keyboard", "desktop", "dev"),
  reactAndExpo,
  node,
];
const insideHistory = historyInsides("@jackdaw/common");
const outsideApp = [workspaces("desktop", "dev"), node, insideHistory];
const outsideKeyboard = [
  workspaces("app", "desktop", "dev"),
  node,
  heavyweights,
];

const untranslatedText = {
  selector: "JSXText[value=/\\S/]",
  message: "Put this text in common/translations.",
};

/** What the types allow, and the Hermes of this React Native does not have. */
const lacking = { message: "Hermes lacks this." };
const membersOf = (object, ...properties) =>
  properties.map((property) => ({ object, property, ...lacking }));
const withoutGlobals = (...names) => ({
  "no-restricted-globals": [
    "error",
    ...[
      "Buffer",
      "crypto",
      "Iterator",
      "WebAssembly",
      "Atomics",
      "SharedArrayBuffer",
      ...names,
    ].map((name) => ({ name, ...lacking })),
  ],
});
const onPhones = {
  ...withoutGlobals(),
  "no-restricted-properties": [
    "error",
    { property: "toSorted", ...lacking },
    ...membersOf("Object", "groupBy"),
    ...membersOf("Map", "groupBy"),
    ...membersOf("Array", "fromAsync"),
    {
      object: "Intl",
      allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
      ...lacking,
    },
  ],
  "no-restricted-syntax": [
    "error",
    untranslatedText,
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]",
      message: "Hermes lacks iterator helpers.",
    },
  ],
};
/** The folders of `common` that the keyboard cannot import, since they need the database. */
const APP_ONLY = "common/{database,history,sync,purchases,core}/**";

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "app/ios",
    "app/android",
    "dev/public",
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: {
        project: "tsconfig.json",
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: "error",
      "func-style": "error",
      "no-else-return": "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    ...reactHooks.configs.flat.recommended,
    files: ["{app,desktop,dev,keyboard}/src/**"],
  },
  {
    files: ["desktop/src/**/*.tsx"],
    rules: { "no-restricted-syntax": ["error", untranslatedText] },
  },
  {
    files: ["{app,keyboard}/src/**", "{app/native,common}/**/*.ts"],
    ignores: tests,
    rules: onPhones,
  },
  // Expo adds these to the app. The keyboard does without Expo.
  {
    files: [
      "{keyboard/src,app/src/infrastructure/keyboardHost}/**",
      "{app/native,common}/**/*.ts",
    ],
    ignores: [...tests, APP_ONLY],
    rules: withoutGlobals("TextDecoder", "structuredClone"),
  },
  forbid("common/**/*.ts", {
    regex: ".",
    message: "Give this folder its place in SUBJECTS.",
  }),
  SUBJECTS.map((subject) =>
    forbid(
      `common/${subject}/**/*.ts`,
      ...outsideCommon,
      laterSubjects(subject),
      insideHistory,
      historyInsides("\\.\\."),
    ),
  ),
  forbid("keyboard/src/**", ...outsideKeyboard),
  forbid(
    "keyboard/src/{contracts,engine}/**",
    ...outsideKeyboard,
    reactAndExpo,
  ),
  forbid("app/src/**", ...outsideApp),
  features.map((feature) =>
    forbid(
      `app/src/features/${feature}/**`,
      ...outsideApp,
      otherFeatures(feature),
    ),
  ),
  forbid("desktop/src/**", workspaces("app", "keyboard", "dev"), insideHistory),
  forbid("dev/src/**", insideHistory),
  {
    files: [...tests, "**/*.{js,mjs}"],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
  },
);
