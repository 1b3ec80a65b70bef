import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { allOf, NATIVE_FOLDER, parseFile } from "./syntax";

const MODULES = join(NATIVE_FOLDER, "modules");
const PLATFORMS = { apple: "ios", android: "android" };

export const interfacesIn = (path) =>
  allOf(parseFile("TypeScript", join(MODULES, path)), "interface_declaration");

const kindOf = (name, call) => {
  if (!call) return "value";
  if (/^on[A-Z]/.test(name)) return "event";
  return call.field("return_type").text().startsWith("Promise")
    ? "async"
    : "call";
};

export const membersOf = (declaration) =>
  allOf(declaration, "property_signature").map((member) => {
    const name = member.field("name").text();
    const [call] = allOf(member, "function_type");
    return {
      name,
      kind: kindOf(name, call),
      arity: call ? allOf(call, "required_parameter").length : 0,
      onlyOn: /@platform (\w+)/.exec(member.prev().text())?.[1],
    };
  });

const declarationIn = (folder) => {
  const source = readFileSync(join(MODULES, folder, "index.ts"), "utf8");
  const config = JSON.parse(
    readFileSync(join(MODULES, folder, "expo-module.config.json"), "utf8"),
  );
  const isExpo = !source.includes("TurboModuleRegistry");
  const members = [
    ...interfacesIn(`${folder}/index.ts`).filter((declaration) =>
      /(Module|Events)$/.test(declaration.field("name").text()),
    ),
    ...(source.includes("extends CoreCalls")
      ? interfacesIn("device/core.ts")
      : []),
  ].flatMap(membersOf);

  // Expo links the keyboard's Kotlin, while its Swift is a target of its own.
  return (isExpo ? config.platforms : Object.keys(PLATFORMS)).map((key) => ({
    name: /Module>\(\s*"(\w+)"/.exec(source)[1],
    platform: PLATFORMS[key],
    isExpo,
    members: members.filter(
      ({ onlyOn }) => !onlyOn || onlyOn === PLATFORMS[key],
    ),
  }));
};

/** What TypeScript expects of each native module, once for each platform that has it. */
export const declaredModules = readdirSync(MODULES).flatMap(declarationIn);
