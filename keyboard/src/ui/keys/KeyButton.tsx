import { t } from "@jackdaw/common/translations/translate";
import type { PlacedKey } from "@jackdaw/keyboard/src/engine/layout/board";
import { isLetterKey } from "@jackdaw/keyboard/src/engine/layout/key";
import { isSearching, type ViewState } from "@jackdaw/keyboard/src/state/view";
import { Platform, View, type ViewProps } from "react-native";
import { useModel, useView } from "../context";
import { placeAt } from "../theme";
import { faceOf, gesturesOf } from "./describeKey";
import { KeyCap } from "./KeyCap";
import type { Responder } from "./responder";

/** VoiceOver's touch typing works only on keys that say what they are. */
const KEY_ROLE: ViewProps =
  Platform.OS === "ios"
    ? { accessibilityRole: "keyboardkey" }
    : { role: "button" };

const returnKeyOf = (state: ViewState) =>
  state.session && !isSearching(state)
    ? state.session.traits.returnKey
    : "done";

interface Props {
  placed: PlacedKey;
  responder: Responder;
}

/** Fingers go to the surface under the keys. This is the key for screen readers and switches. */
export const KeyButton = ({ placed, responder }: Props) => {
  const { keys } = useModel();
  const isShift = placed.action === "shift";
  const followsShift = isShift || isLetterKey(placed);
  const shift = useView((state) => (followsShift ? state.shift : "off"));
  const face = faceOf(placed, shift, useView(returnKeyOf));
  const gestures = gesturesOf(placed, keys);

  const activate = () => keys.tap(placed, null);
  // Android and browsers take these, though React Native's types leave them out.
  const untyped = {
    onClick: responder.unlessTouched(activate),
    "aria-pressed": isShift ? shift !== "off" : undefined,
  };

  return (
    <View
      accessible
      {...KEY_ROLE}
      tabIndex={0}
      aria-label={face.name}
      accessibilityHint={isShift ? t(`keyboard.shift.${shift}`) : undefined}
      accessibilityActions={Object.keys(gestures).map((name) => ({
        name,
        label: name,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        gestures[nativeEvent.actionName]?.()
      }
      onAccessibilityTap={activate}
      style={placeAt(placed.frame)}
      {...untyped}
    >
      <KeyCap placed={placed} face={face} />
    </View>
  );
};
