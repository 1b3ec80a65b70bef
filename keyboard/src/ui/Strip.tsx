import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { Tray } from "../engine/clips/tray";
import { caseStyles } from "../engine/text/casing";
import type { Suggestion } from "../engine/typing/suggestions";
import { trayOf } from "../state/view";
import { useModel, useView } from "./context";
import { Carousel } from "./parts/Carousel";
import { Pill } from "./parts/Pill";
import { Remark } from "./parts/Remark";
import { layout } from "./theme";
import { ClipChip } from "./tray/ClipChip";

/** A clip takes at most this share of the strip, and this many points. */
const CHIP_SHARE = 0.34;
const WIDEST_CHIP = 240;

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

const Suggestions = ({ suggestions }: { suggestions: Suggestion[] }) => {
  const { pick } = useModel();
  return (
    <View
      role="group"
      aria-label={t("keyboard.suggestions")}
      style={layout.row}
    >
      {suggestions.map(({ word, role }, slot) => (
        <Pill
          key={slot}
          tone={role === "correction" ? "tinted" : "bare"}
          // Or it could not be told from the key.
          aria-label={
            word.length === 1 ? t("keyboard.word", { word }) : undefined
          }
          accessibilityHint={
            role === "correction" ? t("keyboard.correctionHint") : undefined
          }
          isTight
          style={styles.slot}
          onPress={() => pick({ word, role })}
        >
          {role === "typed" ? t("keyboard.asTyped", { word }) : word}
        </Pill>
      ))}
    </View>
  );
};

const TextOffer = () => {
  const offer = useView((state) => state.offer);
  if (offer.kind === "words") return <Suggestions {...offer} />;
  return offer.kind === "case" && <CaseBar />;
};

/** A new copy leads until the next key, whatever the field holds. Only a selection outranks it. */
const ClipsOrText = ({ tray }: { tray: Tray }) => {
  const { clips } = useModel();
  const kind = useView(({ offer }) => offer.kind);
  const maxWidth = useView(({ width }) =>
    Math.min(width * CHIP_SHARE, WIDEST_CHIP),
  );
  const isReady = useStore(tray, ({ status }) => status === "ready");
  const newest = useStore(tray, (state) => state.newest);
  const offersPaste = useStore(tray, (state) => state.offersPaste);
  if (kind === "case" || (kind === "words" && !offersPaste))
    return <TextOffer />;
  if (isReady && !offersPaste && newest.length === 0)
    return <Remark>{t("tray.empty.strip")}</Remark>;

  return (
    <Carousel name={t("tray.newest")}>
      {offersPaste && (
        <Pill
          tone="tinted"
          icon="paste"
          onPress={() => void clips.pasteCopied()}
        >
          {t("tray.pasteCopied")}
        </Pill>
      )}
      {newest.map((clip) => (
        <ClipChip key={clip.hash} clip={clip} style={{ maxWidth }} />
      ))}
    </Carousel>
  );
};

export const Strip = () => {
  const tray = useView(trayOf);
  return tray ? <ClipsOrText tray={tray} /> : <TextOffer />;
};
