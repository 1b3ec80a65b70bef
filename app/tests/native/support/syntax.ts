import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "@ast-grep/napi";

export const NATIVE_FOLDER = join(__dirname, "../../../native");

export const parseFile = (language, path) =>
  parse(language, readFileSync(path, "utf8")).root();

export const allOf = (node, kind, rule = {}) =>
  node.findAll({ rule: { kind, ...rule } });

/** The parser marks what it cannot read as an error, and makes up an empty node for what is missing. */
export const faultyLines = (node) => {
  const { start, end } = node.range();
  return node.is("ERROR") || start.index === end.index
    ? [start.line + 1]
    : node.children().flatMap(faultyLines);
};
