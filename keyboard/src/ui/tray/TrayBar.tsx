import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { trayOf } from "@jackdaw/keyboard/src/state/view";
import { StyleSheet, View } from "react-native";
import { useModel, useView } from "../context";
import { BackspaceButton } from "../parts/BackspaceButton";
import { Label } from "../parts/Label";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import { useOpenClip } from "./ClipDetail";

const styles = StyleSheet.create({
  title: { flexGrow: 1, marginLeft: space(1) },
  yielding: { flexShrink: 1 },
});

const Title = () => (
  <Label variant="strong" style={styles.title}>
    {t("tray.title")}
  </Label>
);

const ClipActions = ({ clip }: { clip: SharedClip }) => {
  const { clips } = useModel();
  const pinning = clip.pinnedAt === null ? "pin" : "unpin";

  return (
    <>
      <Pill icon="back" aria-label={t("tray.back")} onPress={clips.close} />
      <View style={layout.fill} />
      <Pill
        tone="danger"
        icon="delete"
        aria-label={t("clip.delete")}
        onPress={() => void clips.remove(clip)}
      />
      <Pill icon={pinning} onPress={() => void clips.togglePin(clip)}>
        {t(`clip.${pinning}`)}
      </Pill>
      <Pill tone="primary" onPress={() => void clips.paste(clip)}>
        {t("tray.paste")}
      </Pill>
    </>
  );
};

const OpenBar = ({ tray }: { tray: Tray }) => {
  const { clips, panels } = useModel();
  const clip = useOpenClip(tray);
  if (clip) return <ClipActions clip={clip} />;

  return (
    <>
      <Title />
      <Pill
        icon="search"
        aria-label={t("clip.search")}
        onPress={panels.beginSearch}
      />
      {tray.canSave && (
        <Pill
          icon="plus"
          style={styles.yielding}
          onPress={() => void clips.saveClipboard()}
        >
          {t("tray.saveClipboard")}
        </Pill>
      )}
      <BackspaceButton />
    </>
  );
};

export const TrayBar = () => {
  const tray = useView(trayOf);
  return tray ? <OpenBar tray={tray} /> : <Title />;
};
