import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { BAR_HEIGHT } from "@jackdaw/keyboard/src/engine/layout/heights";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useView } from "../context";
import { Grid } from "../parts/Grid";
import { Loading, Message } from "../parts/Message";
import { Remark } from "../parts/Remark";
import { ClipTile, TILE } from "./ClipTile";
import { NoMatch, OlderClips } from "./ListEnd";

const styles = StyleSheet.create({
  // Also lets the last row scroll clear of a notice.
  footer: {
    minHeight: BAR_HEIGHT,
    justifyContent: "center",
    paddingVertical: space(1),
  },
});

interface Props {
  tray: Tray;
}

const NoClips = ({ tray, isBrief }: Props & { isBrief?: boolean }) => {
  const status = useStore(tray, (state) => state.status);
  if (status === "loading") return <Loading />;
  if (isBrief)
    return (
      <Remark>
        {t(status === "ready" ? "tray.empty.title" : "tray.unreadable.banner")}
      </Remark>
    );

  return status === "unreadable" ? (
    <Message
      icon="alert"
      title={t("tray.unreadable.title")}
      body={t("tray.unreadable.body")}
    />
  ) : (
    <Message
      icon="clips"
      title={t("tray.empty.title")}
      body={t(tray.canSave ? "tray.empty.body" : "tray.empty.privateField")}
    />
  );
};

/** The matches of a search, or else an unsaved copy and then every clip. */
export const Tiles = ({ tray }: Props) => {
  const clips = useStore(tray, (state) => state.clips);
  const found = useStore(tray, (state) => state.found);
  const hasUnsavedCopy = useStore(tray, (state) => state.hasUnsavedCopy);
  const justSaved = useView((state) => state.justSaved);
  const items = useMemo(
    () =>
      found?.clips ?? (hasUnsavedCopy ? ["copied" as const, ...clips] : clips),
    [clips, found, hasUnsavedCopy],
  );
  if (items.length === 0)
    return found ? <NoMatch tray={tray} /> : <NoClips tray={tray} />;

  return (
    <Grid
      // Each begins at its top.
      key={found ? "matches" : "clips"}
      name={t("tray.name")}
      items={items}
      draw={(item, width) => <ClipTile tray={tray} item={item} width={width} />}
      cell={TILE}
      heading={
        found
          ? { before: found.exactCount, text: t("clip.closeMatches") }
          : null
      }
      revealed={justSaved}
      onEndReached={tray.findMore}
      footer={
        <View style={styles.footer}>
          {clips.length > 0 ? (
            <OlderClips tray={tray} />
          ) : (
            <NoClips tray={tray} isBrief />
          )}
        </View>
      }
    />
  );
};
