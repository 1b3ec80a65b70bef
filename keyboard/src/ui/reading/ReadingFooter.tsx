import { describeAge } from "@jackdaw/common/clips/age";
import { isTextKind } from "@jackdaw/common/clips/clip";
import { chipOf } from "@jackdaw/common/finds/chip";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { findsOf } from "@jackdaw/keyboard/src/engine/offers/fieldFit";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModel } from "../context";
import { Carousel } from "../parts/Carousel";
import { Label } from "../parts/Label";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import type { OpenClip } from "./ClipDetail";

const styles = StyleSheet.create({
  chip: { maxWidth: space(55) },
  captions: { flex: 1, paddingHorizontal: space(2) },
});

const Finds = ({ finds }: { finds: NonNullable<SharedClip["finds"]> }) => {
  const { pastePart } = useModel().clips;
  return (
    <Carousel name={t("tray.finds")}>
      {finds.map((find) => {
        const { label, typeName } = chipOf(find);
        return (
          <Pill
            key={find.value}
            tone="tinted"
            icon={find.type}
            aria-label={t("tray.named", { heading: typeName, title: label })}
            style={styles.chip}
            onPress={() => void pastePart(find.value)}
          >
            {label}
          </Pill>
        );
      })}
    </Carousel>
  );
};

const Captions = ({ clip, unit, picks }: OpenClip) => {
  const age = describeAge(clip.copiedAt, useModel().host.clock.now());
  const hint = picks.length > 0 ? "holdHint" : "tapHint";
  return (
    <View style={styles.captions}>
      {isTextKind(clip.kind) && (
        <Label variant="caption">{t(`tray.parts.${hint}.${unit}`)}</Label>
      )}
      <Label variant="caption" color="mutedText" numberOfLines={1}>
        {[clip.sourceDevice, age].filter(Boolean).join(" · ")}
      </Label>
    </View>
  );
};

/** Under an open clip: its Clip Finds, or else how to pick, and the choice of words or lines. */
export const ReadingFooter = ({ tray, ...open }: OpenClip & { tray: Tray }) => {
  const { pickBy } = useModel().reading;
  const isPro = useStore(tray, (state) => state.isPro);
  const finds = isPro ? findsOf(open.clip) : [];
  const other = open.unit === "words" ? "lines" : "words";

  return (
    <View style={layout.bar}>
      {finds.length > 0 && open.picks.length === 0 ? (
        <Finds finds={finds} />
      ) : (
        <Captions {...open} />
      )}
      {isTextKind(open.clip.kind) && (
        <Pill
          tone="function"
          aria-label={t(`tray.parts.pickBy.${other}`)}
          onPress={() => pickBy(other)}
        >
          {t(`tray.parts.unit.${other}`)}
        </Pill>
      )}
    </View>
  );
};
