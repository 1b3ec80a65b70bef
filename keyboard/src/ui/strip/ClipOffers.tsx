import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import {
  clipsForStrip,
  codeFor,
} from "@jackdaw/keyboard/src/engine/offers/fieldFit";
import type { TypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";
import { useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Carousel } from "../parts/Carousel";
import { NoticeBar } from "../parts/NoticeBar";
import { Pill } from "../parts/Pill";
import { Remark } from "../parts/Remark";
import { GUTTER } from "../theme";
import { ClipChip } from "../tray/ClipChip";
import { useDestination } from "../tray/useDestination";
import { useNotSaved } from "../tray/useNotSaved";

/** A clip takes at most this share of the strip, and this many points. */
const CHIP_SHARE = 0.38;
const WIDEST_CHIP = 240;
const NOTICE_STYLE = { marginHorizontal: GUTTER };

interface Props {
  tray: Tray;
  pin: TypedPin | null;
}

/** The strip's clips: a new copy, a pin that is being typed, and then what suits the field. */
export const ClipOffers = ({ tray, pin }: Props) => {
  const { clips: actions, host } = useModel();
  const isReady = useStore(tray, ({ status }) => status === "ready");
  const clips = useStore(tray, (state) => state.clips);
  const offersPaste = useStore(tray, (state) => state.offersPaste);
  const hasNews = useStore(tray.toasts, ({ news }) => news !== null);
  const notSaved = useNotSaved(tray);
  const destination = useDestination(tray);
  const isEmpty = useView((state) => state.isFieldEmpty);
  // Addresses and numbers often differ only at their ends.
  const share = destination.kind === "text" ? CHIP_SHARE : 1;
  const maxWidth = useView(({ width }) => Math.min(width * share, WIDEST_CHIP));
  const offered = useMemo(
    () => clipsForStrip(clips, { ...destination, isEmpty }, host.clock.now()),
    [clips, destination, isEmpty, host],
  );

  return (
    <Carousel name={t("tray.newest")}>
      {offersPaste && (
        <Pill
          tone="tinted"
          icon={notSaved ? undefined : "paste"}
          aria-label={t("tray.pasteCopied")}
          onPress={() => void actions.pasteCopied()}
        >
          {t(
            destination.kind === "text" && !notSaved
              ? "tray.pasteCopied"
              : "tray.paste",
          )}
        </Pill>
      )}
      {notSaved && (
        <View role="status" style={NOTICE_STYLE}>
          <NoticeBar {...notSaved} tone="quiet" isCompact />
        </View>
      )}
      {pin && <ClipChip {...pin} style={{ maxWidth }} />}
      {offered
        .filter((clip) => clip !== pin?.clip)
        .map((clip) => (
          <ClipChip
            key={clip.hash}
            clip={clip}
            code={codeFor(destination, clip)}
            style={{ maxWidth }}
          />
        ))}
      {isReady &&
        !offersPaste &&
        !notSaved &&
        !hasNews &&
        offered.length === 0 && <Remark>{t("tray.empty.strip")}</Remark>}
    </Carousel>
  );
};
