import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";
import { Text } from "react-native-paper";
import { Glyph } from "../common/components/Glyph";
import { useIsLow } from "../common/hooks/screenSize";
import { makeStyles, usePalette } from "../common/theme/makeStyles";

const TABS = [
  {
    name: "History",
    icon: "clipboard-text-outline",
    activeIcon: "clipboard-text",
  },
  { name: "Insights", icon: "chart-bar", activeIcon: "chart-bar" },
  { name: "Settings", icon: "cog-outline", activeIcon: "cog" },
] as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const isLow = useIsLow();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? palette.onTint : palette.mutedText;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isLow && styles.lowTab]}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.pill,
                    isLow && styles.lowPill,
                    (isActive || pressed) && styles.lit,
                  ]}
                >
                  <Glyph name={isActive ? activeIcon : icon} color={color} />
                </View>
                <Text
                  variant="labelMedium"
                  maxFontSizeMultiplier={1.5}
                  style={{ color }}
                >
                  {t(`app.tabs.${name}`)}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  bar: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderTopWidth: 1,
    flexDirection: "row",
    justifyContent: "center",
  },
  tab: {
    alignItems: "center",
    flex: 1,
    gap: space(1),
    maxWidth: space(42),
    paddingVertical: space(2),
  },
  lowTab: {
    flexDirection: "row",
    justifyContent: "center",
    paddingVertical: space(1.5),
  },
  pill: {
    borderRadius: radius.card,
    overflow: "hidden",
    paddingHorizontal: space(4.5),
    paddingVertical: space(1),
  },
  lowPill: { paddingHorizontal: space(2) },
  lit: { backgroundColor: palette.tint },
}));
