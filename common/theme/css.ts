import { MIN_TARGET, radius } from "./metrics";
import { palettes } from "./palette";

const variables = (values: Record<string, string | number>) =>
  Object.entries(values)
    .map(
      ([name, value]) =>
        `--${name}: ${value}${typeof value === "number" ? "px" : ""};`,
    )
    .join("");

/** The colours and sizes as variables, for a page's style sheets. */
export const themeCss = `
  :root { ${variables({ ...palettes.light, ...radius, target: MIN_TARGET })} }
  @media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }`;
