import { FREE_CLIPS } from "@jackdaw/common/clips/tier";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Grid } from "../parts/Grid";
import { Loading, Message } from "../parts/Message";
import { NoticeBar } from "../parts/NoticeBar";
import { Remark } from "../parts/Remark";
import { GUTTER, layout } from "../theme";
import { ClipDetail, useOpenClip } from "./ClipDetail";
import { ClipTile, TILE } from "./ClipTile";

const styles = StyleSheet.create({
  banner: { marginHorizontal: 2 * GUTTER, marginVertical: GUTTER },
  footer: { paddingVertical: space(3) },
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

const NoClips = ({ tray }: Props) => {
  const status = useStore(tray, (state) => state.status);
  if (status === "loading") return <Loading />;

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

const Tiles = ({ tray }: Props) => {
  const clips = useStore(tray, (state) => state.clips);
  const hasOlder = useStore(tray, (state) => state.hasOlder);
  const isPro = useStore(tray, (state) => state.isPro);
  if (clips.length === 0) return <NoClips tray={tray} />;

  const footer = (
    <View style={styles.footer}>
      <Remark>
        {isPro
          ? t("tray.older.pro")
          : t("tray.older.free", { count: FREE_CLIPS })}
      </Remark>
    </View>
  );
  return (
    <Grid
      name={t("tray.name")}
      items={clips}
      draw={(clip) => <ClipTile tray={tray} clip={clip} />}
      cell={TILE}
      footer={hasOlder ? footer : undefined}
    />
  );
};

const OpenTray = ({ tray }: Props) => {
  const clip = useOpenClip(tray);
  return (
    <>
      {clip && <ClipDetail key={clip.hash} tray={tray} clip={clip} />}
      {/* Only hidden, so that the tiles keep their place. */}
      <View style={clip ? layout.hidden : layout.fill}>
        <Banner tray={tray} />
        <Tiles tray={tray} />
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
