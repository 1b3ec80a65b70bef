import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import type { Palette } from "@jackdaw/common/theme/palette";
import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { GUTTER, layout, usePalette } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";

const TONES = {
  plain: { ground: "key", ink: "text" },
  primary: { ground: "primary", ink: "onPrimary" },
  tinted: { ground: "tint", ink: "onTint" },
  danger: { ground: "key", ink: "danger" },
  function: { ground: "functionKey", ink: "text" },
  bare: { ground: "keyboard", ink: "text" },
} satisfies Record<string, Record<"ground" | "ink", keyof Palette>>;

export interface PillProps extends Omit<PressableProps, "children" | "style"> {
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Points to each side of the text. Pills that share a row's width need fewer. */
  inset?: number;
  /** Shaped like a key, for what types. */
  isKey?: boolean;
  style?: StyleProp<ViewStyle>;
  /** With no text the pill is round, and needs an `aria-label`. */
  children?: ReactNode;
}

const SIZE = MIN_TARGET - 2 * GUTTER;

const styles = StyleSheet.create({
  target: { padding: GUTTER, borderRadius: radius.pill },
  pill: {
    height: SIZE,
    minWidth: SIZE,
    flexDirection: "row",
    gap: space(1),
    borderRadius: radius.pill,
  },
  key: { borderRadius: radius.key },
  text: { flexShrink: 1 },
});

export const Pill = ({
  icon,
  tone = "plain",
  inset = space(3),
  isKey = false,
  style,
  children,
  ...rest
}: PillProps) => {
  const colors = usePalette();
  const { ground, ink } = TONES[tone];
  const hasText = children !== undefined;

  return (
    <Pressable role="button" style={[styles.target, style]} {...rest}>
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            layout.centered,
            hasText && { paddingHorizontal: inset },
            isKey && styles.key,
            pressed && layout.pressed,
            { backgroundColor: colors[ground] },
          ]}
        >
          {icon && <Icon name={icon} color={ink} size={hasText ? 18 : 20} />}
          {hasText && (
            <Label
              variant={
                tone === "primary" || tone === "tinted" ? "strong" : "body"
              }
              color={ink}
              numberOfLines={1}
              style={styles.text}
            >
              {children}
            </Label>
          )}
        </View>
      )}
    </Pressable>
  );
};
