// The app tells users that the keyboard makes no network request. These keep that true.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Lang, parse } from "@ast-grep/napi";
import { buildSync } from "esbuild";
import { NATIVE_FOLDER } from "./support/syntax";

const SCRIPT_ROUTES = [
  ...["identifier", "property_identifier"].map((kind) => ({
    kind,
    regex:
      "^(fetch|prefetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|Networking|Linking|Share|NativeModules|requireNativeComponent)$",
  })),
  { kind: "string_fragment", regex: "^((http|ws)s?://\\w|react-native/)" },
];
const NATIVE_ROUTES =
  /URLSession|URLConnection|URLRequest|\bNW[A-Z]\w+|CF(?:Network|Socket|Stream)|\b[Ss]ocket\b|WebView|Cookie|NSUbiquitous|DownloadManager|\b(?:javax?\.net|okhttp3)\b|import (?:Network|CloudKit|WebKit|StoreKit|MultipeerConnectivity)|"(?:http|ws)s?:/g;

/** All that the keyboard runs, libraries included, but for React Native itself. */
const scriptWith = (extra = "") =>
  buildSync({
    stdin: {
      contents: `import "../src/keyboard"; ${extra}`,
      resolveDir: NATIVE_FOLDER,
    },
    bundle: true,
    format: "esm",
    external: ["react-native", "react"],
    legalComments: "none",
    minifyWhitespace: true,
    write: false,
  }).outputFiles[0].text;

const routesIn = (script) =>
  parse(Lang.JavaScript, script)
    .root()
    .findAll({ rule: { any: SCRIPT_ROUTES } })
    .map((node) => node.text());

const read = (path) => readFileSync(join(NATIVE_FOLDER, path), "utf8");
const namesIn = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match.at(-1)))].sort();

test("its script reaches no network, and no native module but its own", () => {
  const script = scriptWith();
  expect(routesIn(script)).toEqual([]);
  expect(namesIn(script, /TurboModuleRegistry\d*\.\w+\((.*?)\)/g)).toEqual([
    '"JackdawKeyboard"',
    '"JackdawMappedFiles"',
  ]);

  const planted = scriptWith("globalThis.fetch(address)");
  expect(routesIn(planted)).toEqual(["fetch"]);
});

test.each([
  "targets/keyboard",
  "modules/device/ios/Core",
  "modules/keyboard/android/src",
  "modules/device/android/src",
])("the native code in %s reaches no network", (folder) => {
  const code = readdirSync(join(NATIVE_FOLDER, folder), { recursive: true })
    .filter((path) => /\.(?:swift|kt|java|mm?|cpp|h)$/.test(path))
    .map((path) => read(join(folder, path)))
    .join("\n");

  expect(code).toContain("import");
  expect(namesIn(code, NATIVE_ROUTES)).toEqual([]);
  expect(namesIn(`${code} URLSession.shared`, NATIVE_ROUTES)).toHaveLength(1);
});

test("it links no library that these checks have not weighed", () => {
  const [, target] = read("targets/pods.rb").split(/^target /m);
  expect(target).toMatch(/^'JackdawKeyboard'/);
  expect(namesIn(target, /pod '(.+?)'/g)).toEqual(["JackdawCore"]);
  expect(read("modules/device/ios/JackdawCore.podspec")).not.toContain(
    ".dependency",
  );

  const gradle = ["keyboard", "device"]
    .map((name) => read(`modules/${name}/android/build.gradle`))
    .join("\n");
  expect(
    namesIn(gradle, /(?:implementation|api)\b.*?['"](.+?)(?::[\d.]+)?['"]/g),
  ).toEqual([
    ":device",
    "androidx.core:core-ktx",
    "com.facebook.react:react-android",
  ]);
});
