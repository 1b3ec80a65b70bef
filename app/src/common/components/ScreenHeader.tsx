import { MIN_TARGET, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { useIsLow } from "../hooks/screenSize";
import { usePalette } from "../theme/makeStyles";
import type { GlyphName } from "./Glyph";

interface HeaderButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
}

export const HeaderButton = ({ icon, label, onPress }: HeaderButtonProps) => (
  <IconButton
    icon={icon}
    iconColor={usePalette().text}
    accessibilityLabel={label}
    onPress={onPress}
    style={styles.button}
  />
);

export const HeaderBar = ({ children }: { children: ReactNode }) => (
  <View style={[styles.header, useIsLow() && styles.low]}>{children}</View>
);

export interface ScreenHeaderProps {
  title: string;
  /** Draws a Back button. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const ScreenHeader = ({
  title,
  onBack,
  leading,
  trailing,
}: ScreenHeaderProps) => (
  <HeaderBar>
    {onBack && (
      <HeaderButton icon="arrow-left" label={t("app.back")} onPress={onBack} />
    )}
    {leading}
    <Text
      role="heading"
      variant={onBack ? "titleLarge" : "headlineSmall"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.5}
      style={styles.title}
    >
      {title}
    </Text>
    {trailing}
  </HeaderBar>
);

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(3),
    minHeight: space(16),
    paddingHorizontal: space(4),
  },
  low: { minHeight: space(12) },
  title: { flex: 1 },
  // The icon, and not its larger target, lines up with the content below.
  button: { height: MIN_TARGET, margin: -space(2), width: MIN_TARGET },
});
