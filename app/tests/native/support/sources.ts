import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

export const NATIVE_FOLDER = join(__dirname, "../../../native");

export const parseFile = (language, path) =>
  parse(language, readFileSync(path, "utf8")).root();

export const allOf = (node, kind, rule = {}) =>
  node.findAll({ rule: { kind, ...rule } });

const sourcesIn = (language, extension) =>
  readdirSync(NATIVE_FOLDER, { recursive: true })
    .filter((path) => path.endsWith(extension) && !path.includes("/build/"))
    .map((path) => ({
      path,
      root: parseFile(language, join(NATIVE_FOLDER, path)),
    }));

/** The syntax tree of each Swift and Kotlin file, by platform. */
export const sources = {
  ios: sourcesIn("swift", ".swift"),
  android: sourcesIn("kotlin", ".kt"),
};
