import { palettes, type Palette } from "@jackdaw/common/theme/palette";
import { DefaultTheme, type Theme } from "@react-navigation/native";
import { Platform } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";

const font = (
  fontSize: number,
  lineHeight: number,
  fontWeight: "400" | "500" | "600" | "700",
) => ({
  fontFamily: Platform.select({ android: "sans-serif", default: "System" }),
  letterSpacing: 0,
  fontSize,
  lineHeight,
  fontWeight,
});

const fonts = configureFonts({
  config: {
    headlineMedium: font(28, 34, "700"),
    headlineSmall: font(24, 30, "700"),
    titleLarge: font(20, 26, "700"),
    titleMedium: font(16, 22, "600"),
    titleSmall: font(14, 20, "600"),
    bodyLarge: font(16, 22, "400"),
    bodyMedium: font(14, 20, "400"),
    bodySmall: font(13, 18, "400"),
    labelLarge: font(15, 20, "600"),
    labelMedium: font(12, 16, "600"),
    labelSmall: font(11, 14, "500"),
  },
});

const paperTheme = (
  base: MD3Theme,
  palette: Palette,
  inverse: Palette,
): MD3Theme => ({
  ...base,
  fonts: { ...fonts, default: font(14, 20, "400") },
  colors: {
    ...base.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.tint,
    onPrimaryContainer: palette.onTint,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.onTint,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.border,
    onSurfaceVariant: palette.mutedText,
    outline: palette.mutedText,
    outlineVariant: palette.border,
    error: palette.danger,
    onError: palette.onDanger,
    inverseSurface: palette.text,
    inverseOnSurface: palette.background,
    inversePrimary: inverse.onTint,
    backdrop: `rgba(0, 0, 0, ${base.dark ? 0.7 : 0.4})`,
    elevation: {
      level0: "transparent",
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
});

const navigationTheme = (dark: boolean, palette: Palette): Theme => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.border,
    notification: palette.danger,
  },
});

const themesOf = (base: MD3Theme, palette: Palette, inverse: Palette) => {
  const paper = paperTheme(base, palette, inverse);
  return {
    paper,
    stillPaper: { ...paper, animation: { scale: 0 } },
    navigation: navigationTheme(base.dark, palette),
  };
};

export const themes = {
  light: themesOf(MD3LightTheme, palettes.light, palettes.dark),
  dark: themesOf(MD3DarkTheme, palettes.dark, palettes.light),
};
