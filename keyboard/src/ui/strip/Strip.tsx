import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { findTypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";
import { trayOf } from "@jackdaw/keyboard/src/state/view";
import { useStore } from "zustand";
import { useView } from "../context";
import { UndoPaste } from "../tray/UndoPaste";
import { ClipOffers } from "./ClipOffers";
import { TextOffers } from "./TextOffers";

/** A new copy leads until the next key, whatever the field holds. Only a selection outranks it. */
const ClipsOrText = ({ tray }: { tray: Tray }) => {
  const kind = useView(({ offer }) => offer.kind);
  const typedLine = useView((state) => state.typedLine);
  const clips = useStore(tray, (state) => state.clips);
  const hasNewCopy = useStore(tray, (state) => state.hasNewCopy);
  // Three words would not fit beside it, and clips can scroll.
  const hasNews = useStore(tray.toasts, ({ news }) => news !== null);
  const pin = findTypedPin(typedLine, clips);

  return kind === "clips" || hasNews || (kind === "words" && hasNewCopy) ? (
    <>
      <ClipOffers tray={tray} pin={pin} />
      <UndoPaste />
    </>
  ) : (
    <TextOffers pin={pin} />
  );
};

export const Strip = () => {
  const tray = useView(trayOf);
  return tray ? <ClipsOrText tray={tray} /> : <TextOffers pin={null} />;
};
