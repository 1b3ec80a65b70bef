import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import {
  extendedTo,
  toggled,
  unitFor,
  type Part,
  type PartUnit,
} from "../engine/offers/parts";
import type { Panels } from "./panels";
import type { Reading, View } from "./view";

/** Opens a clip in the tray, and picks parts of it. A search waits behind it. */
export const createReading = (view: View, panels: Panels) => {
  const change = (revise: (reading: Reading) => Partial<Reading>) =>
    view.setState(({ reading }) => ({
      reading: reading && { ...reading, ...revise(reading) },
    }));

  return {
    open: ({ hash, text }: SharedClip) => {
      if (view.getState().panel !== "clips") panels.show("clips");
      const unit = text === null ? "lines" : unitFor(text);
      panels.moveTo({ reading: { hash, page: 0, unit, picks: [] } });
    },
    close: () => panels.moveTo({ reading: null }),
    turnTo: (page: number) => change(() => ({ page, picks: [] })),
    pickBy: (unit: PartUnit) => change(() => ({ unit, picks: [] })),
    clearPicks: () => change(() => ({ picks: [] })),
    toggle: (part: Part) =>
      change(({ picks }) => ({ picks: toggled(picks, part) })),
    extendTo: (part: Part, parts: readonly Part[]) =>
      change(({ picks }) => ({ picks: extendedTo(picks, part, parts) })),
  };
};
