import { palettes, type Palette } from "@jackdaw/common/theme/palette";
import { StyleSheet } from "react-native";
import { useView } from "./context";

/** Half the space between two keys, tiles or chips, in points. */
export const GUTTER = 3;

const useScheme = () =>
  useView(({ session }) => (session?.isDark ? "dark" : "light"));

export const useColors = () => palettes[useScheme()];

/** Makes a hook for styles that follow the theme. Both sheets are built once. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) => {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  const useStyles = () => sheets[useScheme()];
  return useStyles;
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  centered: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.6 },
  hidden: { display: "none" },
});
