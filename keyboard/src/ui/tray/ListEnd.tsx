import { t } from "@jackdaw/common/translations/translate";
import type { Tray, TrayState } from "@jackdaw/keyboard/src/engine/clips/tray";
import { View } from "react-native";
import { useStore } from "zustand";
import { Loading } from "../parts/Message";
import { Remark } from "../parts/Remark";
import { layout } from "../theme";

interface Props {
  tray: Tray;
}

const noteOnOlder = ({ hasOlder, isPro, found }: TrayState) => {
  if (!hasOlder) return null;
  if (!isPro) return "hidden";
  if (!found) return "searchable";
  return found.isPartial ? "unpublished" : null;
};

/** What there is to say of the clips that a list leaves out. */
export const OlderClips = ({ tray }: Props) => {
  const note = useStore(tray, noteOnOlder);
  return note && <Remark>{t(`tray.older.${note}`)}</Remark>;
};

const isStillLooking = ({ status, found }: TrayState) =>
  status === "loading" || found?.isComplete === false;

export const NoMatch = ({ tray }: Props) =>
  useStore(tray, isStillLooking) ? (
    <Loading />
  ) : (
    <View aria-live="polite" style={[layout.fill, layout.centered]}>
      <Remark>{t("clip.noMatch")}</Remark>
      <OlderClips tray={tray} />
    </View>
  );
