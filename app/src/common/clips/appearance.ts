import type { ClipKind, ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import type { GlyphName } from "../components/Glyph";

export const KIND_ICONS: Record<ClipKind, GlyphName> = {
  text: "text",
  link: "link-variant",
  image: "image-outline",
  file: "file-outline",
};

/** A pasted image has no name, so it goes by its kind. */
export const titleOf = ({ preview, kind }: ClipSummary) =>
  preview || t(`clip.kind.${kind}`);
