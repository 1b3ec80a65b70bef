// Compiles the app and the keyboard to Hermes bytecode for both systems, and checks what they hold.
import { rmSync } from "node:fs";
import publisher from "@jackdaw/common/publisher.json";
import {
  bundleApp,
  bundleKeyboard,
  distFolder,
  platformSchema,
} from "./bundle";
import { appProblems, keyboardProblems } from "./checks";

const PRODUCTS = [
  { product: "app", build: bundleApp, check: appProblems },
  { product: "keyboard", build: bundleKeyboard, check: keyboardProblems },
];

const results = platformSchema.options.flatMap((platform) => {
  rmSync(distFolder(platform), { recursive: true, force: true });
  return PRODUCTS.map(({ product, build, check }) => {
    const bundle = build(platform, distFolder(platform));
    return {
      name: `${platform} ${product}`,
      ...bundle,
      problems: check(bundle),
    };
  });
});

console.log();
for (const { name, bytes, modules, problems } of results) {
  console.log(
    `${name}: ${(bytes / 1e6).toFixed(2)} MB, ${modules.length} modules`,
  );
  for (const problem of problems) console.error(`  It ${problem}.`);
  if (problems.length > 0) process.exitCode = 1;
}

const missing = Object.entries(publisher).flatMap(([key, value]) =>
  value ? [] : key,
);
if (missing.length > 0)
  console.warn(
    `\nStill missing in common/publisher.json: ${missing.join(", ")}. See docs/phone-builds.md.`,
  );
