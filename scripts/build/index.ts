// Compiles the app and the keyboard to Hermes bytecode for both systems, and checks what they hold.
import { rmSync } from "node:fs";
import publisher from "@jackdaw/common/publisher.json";
import {
  bundleApp,
  bundleKeyboard,
  distFolder,
  platformSchema,
} from "./bundle";
import { appFaults, keyboardFaults } from "./faults";

const PRODUCTS = [
  { product: "app", build: bundleApp, check: appFaults },
  { product: "keyboard", build: bundleKeyboard, check: keyboardFaults },
];

const results = platformSchema.options.flatMap((platform) => {
  rmSync(distFolder(platform), { recursive: true, force: true });
  return PRODUCTS.map(({ product, build, check }) => {
    const bundle = build(platform, distFolder(platform));
    return { name: `${platform} ${product}`, ...bundle, faults: check(bundle) };
  });
});

console.log();
for (const { name, bytes, modules, faults } of results) {
  console.log(
    `${name}: ${(bytes / 1e6).toFixed(2)} MB, ${modules.length} modules`,
  );
  for (const fault of faults) console.error(`  It ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
}

const missing = Object.entries(publisher).flatMap(([key, value]) =>
  value ? [] : key,
);
if (missing.length > 0)
  console.warn(
    `\nStill missing in common/publisher.json: ${missing.join(", ")}. See docs/phone-builds.md.`,
  );
