import { t } from "@jackdaw/common/translations/translate";
import type { TypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";
import { caseStyles } from "@jackdaw/keyboard/src/engine/text/casing";
import { StyleSheet, View } from "react-native";
import { useModel, useView } from "../context";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import { Suggestions } from "./Suggestions";

const styles = StyleSheet.create({
  // Even thirds, unless one word needs more.
  slot: { flexGrow: 1, flexShrink: 1, minWidth: "28%" },
});

const CaseBar = () => {
  const { changeCase } = useModel();
  return (
    <View role="group" aria-label={t("keyboard.changeCase")} style={layout.row}>
      {caseStyles.map((style) => (
        <Pill
          key={style}
          inset={0}
          style={styles.slot}
          onPress={() => changeCase(style)}
        >
          {t(`keyboard.case.${style}`)}
        </Pill>
      ))}
    </View>
  );
};

/** Words for what is being typed, or cases for what is selected. */
export const TextOffers = ({ pin }: { pin: TypedPin | null }) => {
  const offer = useView((state) => state.offer);
  if (offer.kind !== "words") return offer.kind === "case" && <CaseBar />;
  return <Suggestions suggestions={offer.suggestions} pin={pin} />;
};
