// Usage: tsx build/index.ts [ENTRY] [OUTDIR]
import { bundleDesktop } from "./bundle";

const [entry = "./src/index.ts", outdir = "dist"] = process.argv.slice(2);

void bundleDesktop(entry, outdir);
