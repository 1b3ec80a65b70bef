import { isTextKind } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import type { Reading } from "@jackdaw/keyboard/src/state/view";
import { useCallback } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Label } from "../parts/Label";
import { Loading } from "../parts/Message";
import { Pill } from "../parts/Pill";
import { Remark } from "../parts/Remark";
import { GUTTER, layout, themed } from "../theme";
import { AssetPicture } from "../tray/AssetPicture";
import { useLoaded } from "../tray/useLoaded";
import { PartList } from "./PartList";
import { ReadingFooter } from "./ReadingFooter";

const useStyles = themed((colors) => ({
  card: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    marginHorizontal: 2 * GUTTER,
    borderRadius: radius.tile,
    backgroundColor: colors.key,
  },
  name: { paddingHorizontal: space(2) + GUTTER, paddingVertical: space(1) },
  asset: { padding: space(3), gap: space(4) },
}));

export type OpenClip = Reading & { clip: SharedClip };

type Props = OpenClip & { tray: Tray };

/** Null too once the clip has been deleted or edited elsewhere. */
export const useOpenClip = (tray: Tray): OpenClip | null => {
  const reading = useView((state) => state.reading);
  const isOpen = ({ hash }: SharedClip) => hash === reading?.hash;
  const clip = useStore(
    tray,
    ({ clips, found }) =>
      reading && (clips.find(isOpen) ?? found?.clips.find(isOpen)),
  );
  return reading && clip ? { ...reading, clip } : null;
};

/** A long text shows a page at a time, since the keyboard has no room for all of it. */
const TextPage = ({ tray, clip, page, unit }: Props) => {
  const { turnTo } = useModel().reading;
  const styles = useStyles();
  const load = useCallback(
    (shown: SharedClip) => tray.pageOf(shown, page),
    [tray, page],
  );
  const loaded = useLoaded(load, clip);
  const shown = clip.text === null ? loaded : { text: clip.text, isLast: true };
  if (shown === undefined) return <Loading />;
  if (shown === null) return <Remark>{t("tray.unreadable.clip")}</Remark>;

  return (
    <PartList
      key={unit}
      text={shown.text}
      unit={unit}
      header={
        <>
          {clip.name && (
            <Label variant="name" style={styles.name}>
              {clip.name}
            </Label>
          )}
          {page > 0 && (
            <Pill tone="tinted" onPress={() => turnTo(page - 1)}>
              {t("tray.previousPage")}
            </Pill>
          )}
        </>
      }
      footer={
        shown.isLast ? null : (
          <Pill tone="tinted" onPress={() => turnTo(page + 1)}>
            {t("tray.nextPage")}
          </Pill>
        )
      }
    />
  );
};

export const ClipDetail = (props: Props) => {
  const { tray, clip, page } = props;
  const styles = useStyles();
  return (
    <>
      <View style={styles.card}>
        {isTextKind(clip.kind) ? (
          <TextPage key={page} {...props} />
        ) : (
          <View style={[layout.row, styles.asset]}>
            <AssetPicture tray={tray} clip={clip} size={space(24)} />
            <View style={layout.fill}>
              {clip.name && <Label variant="strong">{clip.name}</Label>}
              <Label numberOfLines={4}>{titleOf(clip)}</Label>
            </View>
          </View>
        )}
      </View>
      <ReadingFooter {...props} />
    </>
  );
};
