import { palettes, type Palette } from "@jackdaw/common/theme/palette";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

export const useScheme = () => (useTheme().dark ? "dark" : "light");

export const usePalette = () => palettes[useScheme()];

/** Makes a style hook. Both sheets are built once, however many components use them. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) => {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  const useStyles = () => sheets[useScheme()];
  return useStyles;
};
