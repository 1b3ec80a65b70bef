import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import { textOfPicks } from "@jackdaw/keyboard/src/engine/offers/parts";
import { View } from "react-native";
import { useModel } from "../context";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import type { OpenClip } from "./ClipDetail";

const ClipActions = ({ clip }: { clip: SharedClip }) => {
  const { clips } = useModel();
  const pinning = clip.pinnedAt === null ? "pin" : "unpin";

  return (
    <>
      <Pill
        tone="danger"
        icon="delete"
        aria-label={t("clip.delete")}
        onPress={() => void clips.remove(clip)}
      />
      <Pill icon={pinning} onPress={() => void clips.togglePin(clip)}>
        {t(`clip.${pinning}`)}
      </Pill>
      <Pill tone="primary" onPress={() => void clips.pasteWhole(clip)}>
        {t("tray.paste")}
      </Pill>
    </>
  );
};

const PickActions = ({ picks, unit }: OpenClip) => {
  const { clips, reading } = useModel();
  return (
    <>
      <Pill
        icon="close"
        aria-label={t("tray.parts.clear")}
        onPress={reading.clearPicks}
      />
      <Pill
        tone="primary"
        onPress={() => void clips.pastePart(textOfPicks(picks, unit))}
      >
        {t(`tray.parts.paste.${unit}`, { count: picks.length })}
      </Pill>
    </>
  );
};

/** What can be done with an open clip, or with the parts of it that are picked. */
export const ReadingBar = (open: OpenClip) => {
  const { close } = useModel().reading;
  return (
    <>
      <Pill icon="back" aria-label={t("tray.back")} onPress={close} />
      <View style={layout.fill} />
      {open.picks.length > 0 ? (
        <PickActions {...open} />
      ) : (
        <ClipActions clip={open.clip} />
      )}
    </>
  );
};
