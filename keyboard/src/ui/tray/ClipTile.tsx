import { describeAge } from "@jackdaw/common/clips/age";
import { isTextKind } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { codeFor } from "@jackdaw/keyboard/src/engine/offers/fieldFit";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { useModel } from "../context";
import { Icon } from "../parts/Icon";
import { Label } from "../parts/Label";
import { GUTTER, layout, themed } from "../theme";
import { AssetPicture } from "./AssetPicture";
import { Marked, useLine } from "./Match";
import { useClipPress, type Pastable } from "./useClipPress";
import { useDestination } from "./useDestination";

/** Three rows and the edge of a fourth fit on a phone. */
export const TILE = { minWidth: 176, height: 56 };

/** In points: what the padding and a pin leave no room for. */
const TILE_MARGINS = space(10);

const useStyles = themed((colors) => ({
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space(1.5),
    margin: GUTTER,
    paddingHorizontal: space(2.5),
    borderRadius: radius.tile,
    backgroundColor: colors.key,
  },
  pin: { position: "absolute", top: space(1), right: space(1) },
  besidePin: { marginRight: space(1) },
  tinted: { backgroundColor: colors.tint },
}));

/** Reading a copy can raise a prompt, so its text does not show. */
const CopyFace = () => (
  <>
    <Icon name="paste" color="onTint" size={18} />
    <Label variant="name" color="onTint" style={layout.fill}>
      {t("tray.pasteCopied")}
    </Label>
  </>
);

interface FaceProps {
  tray: Tray;
  clip: SharedClip;
  heading: string | null;
  width: number;
}

const ClipFace = ({ tray, clip, heading, width }: FaceProps) => {
  const styles = useStyles();
  const isPinned = clip.pinnedAt !== null;
  const lines = heading ? 1 : 2;
  const { line, query } = useLine(tray, clip, lines * (width - TILE_MARGINS));
  return (
    <>
      {!isTextKind(clip.kind) && (
        <AssetPicture key={clip.hash} tray={tray} clip={clip} size={space(9)} />
      )}
      <View style={[layout.fill, isPinned && styles.besidePin]}>
        {heading && (
          <Label variant="name" numberOfLines={1}>
            <Marked line={heading} query={query} />
          </Label>
        )}
        <Label
          variant="note"
          color={heading ? "mutedText" : "text"}
          numberOfLines={lines}
        >
          <Marked line={line} query={query} />
        </Label>
      </View>
      {isPinned && (
        <View style={styles.pin}>
          <Icon name="pinned" color="primary" size={12} />
        </View>
      )}
    </>
  );
};

const spokenOf = (clip: SharedClip, heading: string | null, now: number) => {
  const title = titleOf(clip);
  return {
    "aria-label": heading ? t("tray.named", { heading, title }) : title,
    accessibilityHint:
      clip.pinnedAt === null
        ? describeAge(clip.copiedAt, now)
        : t("clip.pinned"),
  };
};

interface Props {
  tray: Tray;
  item: Pastable;
  width: number;
}

/** One component for both kinds, so that a press outlasts a new copy taking its tile's place. */
export const ClipTile = memo(({ tray, item, width }: Props) => {
  const { host } = useModel();
  const styles = useStyles();
  const destination = useDestination(tray);
  const clip = item === "copied" ? null : item;
  const heading = clip && (codeFor(destination, clip) ?? clip.name);

  return (
    <Pressable
      {...useClipPress(item)}
      {...(clip && spokenOf(clip, heading, host.clock.now()))}
      role="button"
      style={({ pressed }) => [
        styles.tile,
        (pressed || !clip) && styles.tinted,
        pressed && !clip && layout.pressed,
      ]}
    >
      {clip ? (
        <ClipFace tray={tray} clip={clip} heading={heading} width={width} />
      ) : (
        <CopyFace />
      )}
    </Pressable>
  );
});
