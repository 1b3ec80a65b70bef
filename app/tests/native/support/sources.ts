import { readdirSync } from "node:fs";
import { join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { registerDynamicLanguage } from "@ast-grep/napi";
import { NATIVE_FOLDER, parseFile } from "./syntax";

registerDynamicLanguage({ kotlin, swift });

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
