import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { ReactNode } from "react";
import { Pill, type PillProps } from "../parts/Pill";
import { useClipPress } from "./useClipPress";

interface Props {
  clip: SharedClip;
  /** What was typed to find it, which a tap replaces. */
  typed?: string;
  /** What goes into this field in place of the whole clip. */
  code?: string;
  style: PillProps["style"];
  /** Drawn in place of the clip's name or first words. */
  children?: ReactNode;
}

const iconOf = ({ clip: { kind, pinnedAt }, code }: Props) => {
  if (code) return "code";
  if (kind === "image" || kind === "file") return kind;
  return pinnedAt === null ? undefined : "pinned";
};

export const ClipChip = (props: Props) => {
  const { clip, typed, code, style, children } = props;
  const label = code ?? clip.name ?? titleOf(clip);
  return (
    <Pill
      {...useClipPress(clip, typed)}
      aria-label={label}
      icon={iconOf(props)}
      style={style}
    >
      {children ?? label}
    </Pill>
  );
};
