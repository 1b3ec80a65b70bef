import { palettes, type Palette } from "@jackdaw/common/theme/palette";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import type { Frame } from "../contracts/host";
import { BAR_HEIGHT } from "../engine/layout/heights";

/** Half the space between two keys, tiles or chips, in points. */
export const GUTTER = 3;

/** A keyboard of fewer points than this shortens its labels. */
export const NARROW = 380;

export const SchemeContext = createContext<keyof typeof palettes>("light");

export const usePalette = () => palettes[use(SchemeContext)];

/** Makes a hook for styles that follow the theme. Both sheets are built once. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) => {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  const useStyles = () => sheets[use(SchemeContext)];
  return useStyles;
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  /** A row of pills across the keyboard. */
  bar: {
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GUTTER,
  },
  centered: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.6 },
  clipped: { overflow: "hidden" },
  hidden: { display: "none" },
});

export const placeAt = ({ x, y, width, height }: Frame) =>
  ({ position: "absolute", left: x, top: y, width, height }) as const;
