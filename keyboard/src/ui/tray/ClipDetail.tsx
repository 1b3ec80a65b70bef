import { isTextKind } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { passagesOf } from "@jackdaw/common/search/pieces";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { useCallback, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";
import { useView } from "../context";
import { Label } from "../parts/Label";
import { Pill } from "../parts/Pill";
import { GUTTER, layout, themed } from "../theme";
import { AssetPicture } from "./AssetPicture";
import { useLoaded } from "./useLoaded";

const useStyles = themed((colors) => ({
  card: {
    flex: 1,
    overflow: "hidden",
    marginHorizontal: 2 * GUTTER,
    marginTop: GUTTER,
    marginBottom: 2 * GUTTER,
    borderRadius: radius.tile,
    backgroundColor: colors.key,
  },
  padded: { padding: space(3) },
  asset: { gap: space(4) },
}));

interface Props {
  tray: Tray;
  clip: SharedClip;
}

export const useOpenClip = (tray: Tray) => {
  const openHash = useView((state) => state.openHash);
  return useStore(tray, ({ clips }) =>
    clips.find(({ hash }) => hash === openHash),
  );
};

/** A long text shows a page at a time, since the keyboard has no room for all of it. */
const WholeText = ({ tray, clip }: Props) => {
  const styles = useStyles();
  const [wanted, turnTo] = useState(0);
  const load = useCallback(
    (shown: SharedClip) => tray.pageOf(shown, wanted),
    [tray, wanted],
  );
  const {
    text = clip.text ?? clip.preview,
    number = 0,
    isLast = true,
  } = useLoaded(load, clip) ?? {};
  const passages = useMemo(() => passagesOf(text), [text]);

  return (
    <FlatList
      key={number}
      role="group"
      aria-label={t("tray.wholeText")}
      tabIndex={0}
      data={passages}
      renderItem={({ item }) => <Label>{item}</Label>}
      ListHeaderComponent={
        number > 0 ? (
          <Pill tone="tinted" onPress={() => turnTo(number - 1)}>
            {t("tray.previousPage")}
          </Pill>
        ) : null
      }
      ListFooterComponent={
        isLast ? null : (
          <Pill tone="tinted" onPress={() => turnTo(number + 1)}>
            {t("tray.nextPage")}
          </Pill>
        )
      }
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      contentContainerStyle={styles.padded}
    />
  );
};

export const ClipDetail = (props: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {isTextKind(props.clip.kind) ? (
        <WholeText key={props.clip.hash} {...props} />
      ) : (
        <View style={[layout.row, styles.padded, styles.asset]}>
          <AssetPicture {...props} size={space(32)} />
          <Label numberOfLines={5} style={layout.fill}>
            {titleOf(props.clip)}
          </Label>
        </View>
      )}
    </View>
  );
};
