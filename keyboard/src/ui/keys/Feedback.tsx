import { radius, space } from "@jackdaw/common/theme/metrics";
import type { AccentMenu } from "@jackdaw/keyboard/src/engine/layout/accents";
import {
  frameAbove,
  type Board,
  type PlacedKey,
} from "@jackdaw/keyboard/src/engine/layout/board";
import { shiftKey } from "@jackdaw/keyboard/src/engine/text/casing";
import { StyleSheet, View } from "react-native";
import { useView } from "../context";
import { Label } from "../parts/Label";
import { GUTTER, layout, placeAt, themed } from "../theme";
import { Trail } from "./Trail";

const useStyles = themed((colors) => ({
  layer: { pointerEvents: "none" },
  bubble: {
    flexDirection: "row",
    padding: GUTTER,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.keyboard,
    backgroundColor: colors.key,
    boxShadow: "0 2px 10px rgba(2, 6, 23, 0.35)",
  },
  choice: { flex: 1, borderRadius: radius.key },
  chosen: { backgroundColor: colors.primary },
}));

const Preview = ({ board, placed }: { board: Board; placed: PlacedKey }) => {
  const styles = useStyles();
  const shift = useView((state) => state.shift);
  // A finger hides no key on a tablet, and a password is not for onlookers.
  const isWanted = useView(
    ({ session }) => !session?.isTablet && !session?.traits.isPassword,
  );
  if (!isWanted || placed.action !== "character") return null;

  const frame = frameAbove(board, placed, placed.frame.width + space(2));
  return (
    <View style={[styles.bubble, layout.centered, placeAt(frame)]}>
      <Label variant="large">{shiftKey(placed.text, shift)}</Label>
    </View>
  );
};

const Accents = ({ menu, chosen }: { menu: AccentMenu; chosen: number }) => {
  const styles = useStyles();
  const shift = useView((state) => state.shift);

  return (
    <View style={[styles.bubble, placeAt(menu.frame)]}>
      {menu.choices.map((text, index) => (
        <View
          key={text}
          style={[
            styles.choice,
            layout.centered,
            index === chosen && styles.chosen,
          ]}
        >
          <Label variant="key" color={index === chosen ? "onPrimary" : "text"}>
            {shiftKey(text, shift)}
          </Label>
        </View>
      ))}
    </View>
  );
};

/** What is drawn over the keys while a finger is down. */
export const Feedback = ({ board }: { board: Board }) => {
  const styles = useStyles();
  const look = useView((state) => state.look);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {look?.kind === "press" && <Preview board={board} placed={look.key} />}
      {look?.kind === "accents" && <Accents {...look} />}
      {look?.kind === "swipe" && <Trail points={look.trail} />}
    </View>
  );
};
