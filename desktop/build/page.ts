import { createHash } from "node:crypto";
import { themeCss } from "@jackdaw/common/theme/css";
import { t } from "@jackdaw/common/translations/translate";
import { build } from "esbuild";

const allowOnly = (source: string) =>
  `'sha256-${createHash("sha256").update(source).digest("base64")}'`;

/** The picker as one page, which may run its own script and load nothing from anywhere. */
export const buildPage = async () => {
  const { outputFiles } = await build({
    entryPoints: [
      "@jackdaw/desktop/src/picker/index.tsx",
      "@jackdaw/desktop/src/picker/styles.css",
    ],
    outdir: "page",
    bundle: true,
    minify: true,
    write: false,
    target: "safari16",
  });
  const output = (ending: string) =>
    outputFiles.find(({ path }) => path.endsWith(ending))?.text ?? "";
  const script = output(".js");
  const style = themeCss + output(".css");
  const policy = `default-src 'none'; img-src data:; script-src ${allowOnly(script)}; style-src ${allowOnly(style)}`;

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<title>${t("desktop.name")}</title>
<style>${style}</style>
<body><script>${script}</script>`;
};
