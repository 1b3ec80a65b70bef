import { describeAge } from "@jackdaw/common/clips/age";
import { isTextKind } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { useModel } from "../context";
import { Icon } from "../parts/Icon";
import { Label } from "../parts/Label";
import { GUTTER, layout, themed } from "../theme";
import { AssetPicture } from "./AssetPicture";
import { useClipPress } from "./useClipPress";

export const TILE = { minWidth: 176, height: 88 };

const useStyles = themed((colors) => ({
  tile: {
    flex: 1,
    justifyContent: "space-between",
    margin: GUTTER,
    paddingHorizontal: space(3),
    paddingVertical: space(2.5),
    borderRadius: radius.tile,
    backgroundColor: colors.key,
  },
  pressed: { backgroundColor: colors.tint },
  content: { flexDirection: "row", gap: space(2) },
  footer: { flexDirection: "row", alignItems: "center", gap: space(1) },
}));

interface Props {
  tray: Tray;
  clip: SharedClip;
}

export const ClipTile = memo(({ tray, clip }: Props) => {
  const { host } = useModel();
  const styles = useStyles();
  const isPinned = clip.pinnedAt !== null;
  const age = describeAge(clip.copiedAt, host.clock.now());

  return (
    <Pressable
      {...useClipPress(clip)}
      role="button"
      accessibilityHint={isPinned ? t("clip.pinned") : age}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={styles.content}>
        {!isTextKind(clip.kind) && (
          <AssetPicture
            key={clip.hash}
            tray={tray}
            clip={clip}
            size={space(10)}
          />
        )}
        <Label numberOfLines={2} style={layout.fill}>
          {titleOf(clip)}
        </Label>
      </View>
      <View style={styles.footer}>
        {isPinned && <Icon name="pinned" color="primary" size={14} />}
        <Label variant="caption" color="mutedText" numberOfLines={1}>
          {isPinned ? clip.sourceDevice || t("clip.pinned") : age}
        </Label>
      </View>
    </Pressable>
  );
});
