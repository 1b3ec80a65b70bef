import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "@ast-grep/napi";

export const NATIVE_FOLDER = join(__dirname, "../../../native");

export const parseFile = (language, path) =>
  parse(language, readFileSync(path, "utf8")).root();

export const allOf = (node, kind, rule = {}) =>
  node.findAll({ rule: { kind, ...rule } });
