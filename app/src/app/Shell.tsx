import { WIDE_LAYOUT } from "@jackdaw/common/theme/metrics";
import { DoubleTapGuard } from "@jackdaw/keyboard/src/ui/touch/DoubleTapGuard";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { Glyph, type GlyphProps } from "../common/components/Glyph";
import { IsWideContext } from "../common/hooks/screenSize";
import { themes } from "../common/theme/themes";

const PAPER_SETTINGS = { icon: (props: GlyphProps) => <Glyph {...props} /> };

/** The ground that every screen stands on: theme, gestures, and the app's own width. */
export const Shell = ({ children }: { children: ReactNode }) => {
  const { paper, stillPaper } =
    themes[useColorScheme() === "dark" ? "dark" : "light"];
  const isMotionReduced = useReducedMotion();
  const [isWide, setIsWide] = useState(false);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: paper.colors.background }}
      onLayout={({ nativeEvent }) =>
        setIsWide(nativeEvent.layout.width >= WIDE_LAYOUT)
      }
    >
      <StatusBar style="auto" />
      <DoubleTapGuard>
        <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
          {/* PaperProvider drops a custom theme's animation scale. */}
          <ThemeProvider theme={isMotionReduced ? stillPaper : paper}>
            <IsWideContext value={isWide}>{children}</IsWideContext>
          </ThemeProvider>
        </PaperProvider>
      </DoubleTapGuard>
    </GestureHandlerRootView>
  );
};
