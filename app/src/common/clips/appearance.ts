import type { ClipKind } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import type { GlyphName } from "../components/Glyph";

export const KIND_ICONS: Record<ClipKind, GlyphName> = {
  text: "text",
  link: "link-variant",
  image: "image-outline",
  file: "file-outline",
};

export interface ActionLook {
  label: string;
  icon: GlyphName;
  isDestructive?: boolean;
}

export const actionLooks = (
  isPinned: boolean,
): Record<"togglePin" | "remove", ActionLook> => ({
  togglePin: {
    label: t(isPinned ? "clip.unpin" : "clip.pin"),
    icon: isPinned ? "pin-off-outline" : "pin-outline",
  },
  remove: {
    label: t("clip.delete"),
    icon: "trash-can-outline",
    isDestructive: true,
  },
});
