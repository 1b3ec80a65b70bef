import { isLocked } from "@jackdaw/common/clips/tier";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { radius } from "@jackdaw/common/theme/metrics";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../parts/Icon";
import { layout, themed } from "../theme";
import { useLoaded } from "./useLoaded";

const useStyles = themed((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radius.key,
    backgroundColor: colors.tint,
  },
}));

interface Props {
  tray: Tray;
  clip: SharedClip;
}

const Thumbnail = ({ tray, clip }: Props) => {
  const uri = useLoaded(tray.thumbnailOf, clip);
  return uri ? (
    <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon name="image" color="onTint" />
  );
};

/** A square that stands for an image or a file. */
export const AssetPicture = ({ size, ...props }: Props & { size: number }) => {
  const styles = useStyles();
  const isHidden = useStore(props.tray, ({ isPro }) =>
    isLocked(isPro, props.clip),
  );

  return (
    <View
      style={[styles.frame, layout.centered, { width: size, height: size }]}
    >
      {props.clip.kind === "image" && !isHidden ? (
        <Thumbnail {...props} />
      ) : (
        <Icon name={isHidden ? "lock" : "file"} color="onTint" />
      )}
    </View>
  );
};
