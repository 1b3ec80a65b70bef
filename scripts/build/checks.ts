import type { Bundle } from "./bundle";

const MAX_KEYBOARD_BYTES = 2_500_000;

const NOT_FOR_PHONES = /^\/(?:dev|desktop|scripts|e2e|\w+\/tests)\/.*/;

/** What the keyboard has no memory to spare for. Expo's bundler adds `expo/virtual` and its `require` to every bundle. */
const HEAVYWEIGHT =
  /(?<=\/node_modules\/)(?:expo[\w-]*|react-native-[\w-]+|@react-navigation|@tanstack|@shopify|drizzle-orm|libphonenumber-js)(?=\/(?!virtual\/|.*\/metro-require\/require\.js$))|^\/common\/database\/.*/;

const intruders = ({ modules }: Bundle, forbidden: RegExp) => {
  const names = new Set(
    modules.flatMap((path) => forbidden.exec(path)?.[0] ?? []),
  );
  return [...names].map((name) => `must not hold ${name}`);
};

export const appProblems = (bundle: Bundle) => [
  // Without this, a change in how source maps spell paths would let everything through.
  ...(bundle.modules.some((path) => path.startsWith("/app/src/"))
    ? []
    : ["lists none of our modules"]),
  ...intruders(bundle, NOT_FOR_PHONES),
];

export const keyboardProblems = (bundle: Bundle) => [
  ...appProblems(bundle),
  ...intruders(bundle, HEAVYWEIGHT),
  ...(bundle.bytes > MAX_KEYBOARD_BYTES
    ? [`is ${bundle.bytes - MAX_KEYBOARD_BYTES} bytes too large`]
    : []),
];
