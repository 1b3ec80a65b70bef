import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { trayOf } from "@jackdaw/keyboard/src/state/view";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Label } from "../parts/Label";
import { Pill } from "../parts/Pill";
import { useOpenClip } from "../reading/ClipDetail";
import { ReadingBar } from "../reading/ReadingBar";
import { SearchBar } from "../SearchBar";
import { NARROW } from "../theme";

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: space(1) },
});

const Title = ({ note }: { note?: string | null }) => {
  const hasRoom = useView(({ width }) => width >= NARROW);
  return (
    <View style={styles.title}>
      {(!note || hasRoom) && <Label variant="strong">{t("tray.title")}</Label>}
      {note && (
        <Label variant="caption" color="mutedText">
          {note}
        </Label>
      )}
    </View>
  );
};

const OpenBar = ({ tray }: { tray: Tray }) => {
  const { clips, panels } = useModel();
  const open = useOpenClip(tray);
  const hasQuery = useView(({ query }) => query !== null);
  const syncNote = useStore(tray, (state) => state.syncNote);
  if (open) return <ReadingBar {...open} />;
  if (hasQuery) return <SearchBar />;

  return (
    <>
      <Title note={syncNote} />
      <Pill
        icon="search"
        aria-label={t("clip.search")}
        onPress={panels.beginSearch}
      />
      {tray.canSave && (
        <Pill icon="plus" onPress={() => void clips.saveClipboard()}>
          {t("tray.saveClipboard")}
        </Pill>
      )}
    </>
  );
};

export const TrayBar = () => {
  const tray = useView(trayOf);
  return tray ? <OpenBar tray={tray} /> : <Title />;
};
