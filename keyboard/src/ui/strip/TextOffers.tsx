import { t } from "@jackdaw/common/translations/translate";
import type { TypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";
import { caseStyles } from "@jackdaw/keyboard/src/engine/text/casing";
import type { Suggestion } from "@jackdaw/keyboard/src/engine/typing/suggestions";
import { StyleSheet, View } from "react-native";
import { useModel, useView } from "../context";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import { ClipChip } from "../tray/ClipChip";

/** A pin takes the last of the three places. A correction is never there. */
const WORDS_BESIDE_PIN = 2;

const styles = StyleSheet.create({
  // Even thirds, unless one word needs more.
  slot: { flexGrow: 1, flexShrink: 1, minWidth: "28%" },
  pin: { flexGrow: 8, flexBasis: 0, minWidth: "28%" },
});

const CaseBar = () => {
  const { changeCase } = useModel();
  return (
    <View role="group" aria-label={t("keyboard.changeCase")} style={layout.row}>
      {caseStyles.map((style) => (
        <Pill
          key={style}
          isTight
          style={styles.slot}
          onPress={() => changeCase(style)}
        >
          {t(`keyboard.case.${style}`)}
        </Pill>
      ))}
    </View>
  );
};

const Word = ({ suggestion }: { suggestion: Suggestion }) => {
  const { pick } = useModel();
  const { word, role } = suggestion;
  return (
    <Pill
      tone={role === "correction" ? "tinted" : "bare"}
      // Or it could not be told from the key.
      aria-label={word.length === 1 ? t("keyboard.word", { word }) : undefined}
      accessibilityHint={
        role === "correction" ? t("keyboard.correctionHint") : undefined
      }
      isTight
      style={styles.slot}
      onPress={() => pick(suggestion)}
    >
      {role === "typed" ? t("keyboard.asTyped", { word }) : word}
    </Pill>
  );
};

/** Words for what is being typed, or cases for what is selected. */
export const TextOffers = ({ pin }: { pin: TypedPin | null }) => {
  const offer = useView((state) => state.offer);
  if (offer.kind !== "words") return offer.kind === "case" && <CaseBar />;

  const { suggestions } = offer;
  const words = pin ? suggestions.slice(0, WORDS_BESIDE_PIN) : suggestions;
  return (
    <View
      role="group"
      aria-label={t("keyboard.suggestions")}
      style={layout.row}
    >
      {words.map((suggestion, slot) => (
        <Word key={slot} suggestion={suggestion} />
      ))}
      {pin && <ClipChip {...pin} style={styles.pin} />}
    </View>
  );
};
