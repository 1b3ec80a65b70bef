import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { ReactNode } from "react";
import { Pill } from "../parts/Pill";
import { nameOf, useClipPress } from "./useClipPress";

interface Props {
  clip: SharedClip;
  /** In points. */
  maxWidth?: number;
  /** Drawn in place of the clip's first words. */
  children?: ReactNode;
}

export const ClipChip = ({ clip, maxWidth = 144, children }: Props) => (
  <Pill
    {...useClipPress(clip)}
    icon={clip.kind === "image" || clip.kind === "file" ? clip.kind : undefined}
    style={{ maxWidth }}
  >
    {children ?? nameOf(clip)}
  </Pill>
);
