import { palettes } from "@jackdaw/common/theme/palette";

const variables = (scheme: keyof typeof palettes) => {
  const colors = Object.entries(palettes[scheme]).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  return `@media (prefers-color-scheme: ${scheme}) { :root { ${colors.join(" ")} } }`;
};

/** Hands the product's colours to the page's style sheets. */
export const Palette = () => (
  <style>{variables("light") + variables("dark")}</style>
);
