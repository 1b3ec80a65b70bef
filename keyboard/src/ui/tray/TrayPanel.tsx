import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Loading, Message } from "../parts/Message";
import { NoticeBar } from "../parts/NoticeBar";
import { ClipDetail, useOpenClip } from "../reading/ClipDetail";
import { GUTTER, layout } from "../theme";
import { Tiles } from "./Tiles";
import { TrayKeys } from "./TrayKeys";

const styles = StyleSheet.create({
  banner: { marginHorizontal: 2 * GUTTER, marginVertical: GUTTER },
});

interface Props {
  tray: Tray;
}

/** What stays true for as long as the tray is open. */
const Banner = ({ tray }: Props) => {
  const { saveAnyway } = useModel().clips;
  const { status, clips, offersSaveAnyway } = useStore(tray);
  const isInSnackbar = useStore(
    tray.toasts,
    ({ news }) => news?.action?.onPress === saveAnyway,
  );

  if (offersSaveAnyway && !isInSnackbar)
    return (
      <View style={styles.banner}>
        <NoticeBar
          tone="quiet"
          message={t("capture.outcome.likelySecret")}
          action={{ label: t("capture.saveAnyway"), onPress: saveAnyway }}
        />
      </View>
    );
  if (status !== "unreadable" || clips.length === 0) return null;
  return (
    <View style={styles.banner}>
      <NoticeBar tone="quiet" message={t("tray.unreadable.banner")} />
    </View>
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

  return (
    <Message
      icon="lock"
      title={t(
        access.status === "locked"
          ? "tray.gate.lockedTitle"
          : "tray.gate.title",
      )}
      body={t(`tray.gate.${access.status}`)}
    />
  );
};
