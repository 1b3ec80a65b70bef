import { radius } from "@jackdaw/common/theme/metrics";
import type { PlacedKey } from "@jackdaw/keyboard/src/engine/layout/board";
import { View } from "react-native";
import { useView } from "../context";
import { Icon } from "../parts/Icon";
import { Label } from "../parts/Label";
import { GUTTER, layout, themed } from "../theme";
import type { KeyFace } from "./describeKey";

/** The share of a row's height that is left clear above a key, and again below. */
const ROW_GAP = 0.09;

const INKS = {
  letter: "text",
  function: "text",
  active: "primary",
  primary: "onPrimary",
} as const;

const useStyles = themed((colors) => ({
  cap: {
    flex: 1,
    marginHorizontal: GUTTER,
    borderRadius: radius.key,
    boxShadow: "0 1px 0 rgba(15, 23, 42, 0.22)",
    pointerEvents: "none",
  },
  letter: { backgroundColor: colors.key },
  active: { backgroundColor: colors.key },
  function: { backgroundColor: colors.functionKey },
  primary: { backgroundColor: colors.primary },
  pressed: { backgroundColor: colors.tint },
}));

interface Props {
  placed: PlacedKey;
  face: KeyFace;
}

/** The only part of the keys that a press redraws, and only for its own key. */
export const KeyCap = ({ placed, face }: Props) => {
  const styles = useStyles();
  const press = useView(({ look }) => {
    if (look?.kind !== "press" || look.key !== placed) return null;
    return look.isFlicked ? "flicked" : "pressed";
  });
  const ink = press ? "onTint" : INKS[face.tone];
  const flick = placed.action === "character" ? placed.flick : undefined;

  return (
    <View
      style={[
        styles.cap,
        layout.centered,
        press ? styles.pressed : styles[face.tone],
        { marginVertical: Math.round(placed.frame.height * ROW_GAP) },
      ]}
    >
      {flick && press !== "flicked" && (
        <Label variant="caption" color="mutedText">
          {flick}
        </Label>
      )}
      {face.text && (
        <Label variant={face.text.length > 1 ? "word" : "key"} color={ink}>
          {press === "flicked" ? flick : face.text}
        </Label>
      )}
      {face.caption && (
        <Label
          variant="note"
          color={placed.action === "space" ? "mutedText" : ink}
        >
          {face.caption}
        </Label>
      )}
      {face.icon && <Icon name={face.icon} color={ink} />}
    </View>
  );
};
