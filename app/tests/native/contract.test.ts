import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { parse } from "@ast-grep/napi";
import {
  declaredModules,
  interfacesIn,
  membersOf,
} from "./support/declarations";
import {
  expoMembers,
  keyboardMembers,
  keyboardMethods,
  keyboardSources,
  stringsIn,
} from "./support/implementations";
import { sources } from "./support/sources";
import { faultyLines, NATIVE_FOLDER } from "./support/syntax";

const signatures = (members) =>
  members
    .map(({ name, kind, arity }) =>
      kind === "event" ? `event ${name}` : `${kind} ${name}/${arity}`,
    )
    .sort();

describe("syntax", () => {
  test.each([...sources.ios, ...sources.android])("$path", ({ root }) => {
    expect(faultyLines(root)).toEqual([]);
  });

  test.each([
    ["swift", "func type() { insert(1 }"],
    ["kotlin", "fun type() { insert(1 }"],
  ])("broken %s is noticed", (language, code) => {
    expect(faultyLines(parse(language, code).root())).not.toEqual([]);
  });
});

test.each(
  readdirSync(NATIVE_FOLDER, { recursive: true }).filter((path) =>
    path.endsWith(".cpp"),
  ),
)("%s compiles against React Native's headers", (path) => {
  const folderOf = (name) => dirname(require.resolve(`${name}/package.json`));
  const headers = [
    join(folderOf("@jackdaw/dev"), "src/hermes/include"),
    ...["", "jsi", "jsitooling", "callinvoker", "react/nativemodule/core"].map(
      (folder) => join(folderOf("react-native"), "ReactCommon", folder),
    ),
  ];
  const { status, stderr } = spawnSync(
    "g++",
    [
      ...["-std=c++20", "-fsyntax-only", "-Wall", "-Werror"],
      ...headers.flatMap((folder) => ["-isystem", folder]),
      join(NATIVE_FOLDER, path),
    ],
    { encoding: "utf8" },
  );

  expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
});

test.each(declaredModules)(
  "$name on $platform has just the methods and events that TypeScript declares",
  ({ name, platform, isExpo, members }) => {
    const implemented = isExpo
      ? expoMembers(name, platform)
      : keyboardMembers(platform);

    expect(members).not.toEqual([]);
    expect(signatures(implemented)).toEqual(signatures(members));
  },
);

test.each([
  ["ios", "AndroidField"],
  ["android", "IosField"],
])(
  "the %s keyboard fills in each field of its reports",
  (platform, foreign) => {
    const sent = keyboardSources(platform).flatMap(stringsIn);
    const expected = interfacesIn("keyboard/reports.ts")
      .filter((report) => report.field("name").text() !== foreign)
      .flatMap(membersOf)
      .map(({ name }) => name);

    expect(expected).toContain("isDeviceLocked");
    expect(expected.filter((name) => !sent.includes(name))).toEqual([]);
  },
);

test("Objective-C exports the very selectors that the Swift keyboard module has", () => {
  const labelOf = (parameter) =>
    `${parameter.child(0).text().replace("_", "")}:`;
  const inSwift = keyboardMethods("ios").map(
    ({ name, parameters }) => name + parameters.map(labelOf).join(""),
  );
  const macros = readFileSync(
    join(NATIVE_FOLDER, "targets/keyboard/HostModuleExports.m"),
    "utf8",
  );
  const exported = [...macros.matchAll(/_METHOD\((.+?)\)\n/gs)].map(
    ([, method]) => method.replace(/\(.+?\)\w+\s*/g, ""),
  );

  expect(exported.sort()).toEqual(inSwift.sort());
});

test("the C++ module has the name and the methods that TypeScript declares", () => {
  const read = (path) => readFileSync(join(NATIVE_FOLDER, path), "utf8");
  const [, name] = /Module>\(\s*"(\w+)"/.exec(
    read("modules/keyboard/mappedFiles.ts"),
  );
  const source = read("targets/keyboard/MappedFiles.cpp");

  expect(source).toContain(`kName = "${name}"`);
  expect(source.match(/methodMap_.+?,/g)).toEqual(
    interfacesIn("keyboard/mappedFiles.ts")
      .flatMap(membersOf)
      .map(
        ({ name, arity }) => `methodMap_["${name}"] = MethodMetadata{${arity},`,
      ),
  );
});
