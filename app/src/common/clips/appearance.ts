import { isTextKind, type ClipKind } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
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
): Record<
  "togglePin" | "edit" | "share" | "remove" | "select",
  ActionLook
> => ({
  togglePin: {
    label: t(isPinned ? "clip.unpin" : "clip.pin"),
    icon: isPinned ? "pin-off-outline" : "pin-outline",
  },
  edit: { label: t("clipDetail.edit"), icon: "pencil-outline" },
  share: { label: t("clipDetail.share"), icon: "share-variant-outline" },
  select: {
    label: t("history.selection.start"),
    icon: "checkbox-multiple-marked-outline",
  },
  remove: {
    label: t("clip.delete"),
    icon: "trash-can-outline",
    isDestructive: true,
  },
});

export const namingLook = (name: string | null): ActionLook =>
  name === null
    ? { label: t("naming.add"), icon: "tag-plus-outline" }
    : { label: t("naming.change"), icon: "tag-outline" };

/** What a row's menu and the open clip both offer. */
export const actionsFor = (isPro: boolean, clip: { kind: ClipKind }) =>
  (["togglePin", "edit", "share", "remove"] as const).filter(
    (name) =>
      (name !== "edit" || isTextKind(clip.kind)) &&
      (name !== "share" || !isLocked(isPro, clip)),
  );
