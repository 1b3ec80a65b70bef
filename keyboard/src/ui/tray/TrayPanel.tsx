import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useView } from "../context";
import { Loading, Message } from "../parts/Message";
import { NoticeBar } from "../parts/NoticeBar";
import { ClipDetail, useOpenClip } from "../reading/ClipDetail";
import { GUTTER, layout } from "../theme";
import { ClosedTray } from "./ClosedTray";
import { Tiles } from "./Tiles";
import { TrayKeys } from "./TrayKeys";
import { useNotSaved } from "./useNotSaved";

const styles = StyleSheet.create({
  banner: { marginHorizontal: 2 * GUTTER, marginVertical: GUTTER },
});

interface Props {
  tray: Tray;
}

/** What stays true for as long as the tray is open. */
const Banner = ({ tray }: Props) => {
  const isPartial = useStore(
    tray,
    ({ status, clips }) => status === "unreadable" && clips.length > 0,
  );
  const notice =
    useNotSaved(tray) ??
    (isPartial && { message: t("tray.unreadable.banner") });

  return (
    notice && (
      <View style={styles.banner}>
        <NoticeBar tone="quiet" {...notice} />
      </View>
    )
  );
};

const OpenTray = ({ tray }: Props) => {
  const open = useOpenClip(tray);
  return (
    <>
      {open && <ClipDetail key={open.hash} tray={tray} {...open} />}
      {/* Only hidden, so that the tiles keep their place. */}
      <View style={open ? layout.hidden : layout.fill}>
        <Banner tray={tray} />
        <Tiles tray={tray} />
        <TrayKeys />
      </View>
    </>
  );
};

export const TrayPanel = () => {
  const access = useView((state) => state.access);
  if (access.status === "open") return <OpenTray tray={access.tray} />;
  if (access.status === "checking") return <Loading />;
  if (access.status !== "locked") return <ClosedTray />;

  return (
    <Message
      icon="lock"
      title={t("tray.gate.lockedTitle")}
      body={t("tray.gate.locked")}
    />
  );
};
