import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { ReactNode } from "react";
import { Pill, type PillProps } from "../parts/Pill";
import { useClipPress } from "./useClipPress";

interface Props {
  clip: SharedClip;
  style: PillProps["style"];
  /** Drawn in place of the clip's first words. */
  children?: ReactNode;
}

export const ClipChip = ({ clip, style, children }: Props) => (
  <Pill
    {...useClipPress(clip)}
    icon={clip.kind === "image" || clip.kind === "file" ? clip.kind : undefined}
    style={style}
  >
    {children ?? titleOf(clip)}
  </Pill>
);
