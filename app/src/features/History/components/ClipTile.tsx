import { KIND_ICONS } from "@jackdaw/app/src/common/clips/appearance";
import { useImage } from "@jackdaw/app/src/common/clips/useImage";
import {
  IconTile,
  TILE_SIZE,
} from "@jackdaw/app/src/common/components/IconTile";
import { assetOf, type StoredAsset } from "@jackdaw/common/clips/assets";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { radius } from "@jackdaw/common/theme/metrics";
import { Image, StyleSheet } from "react-native";

const Thumbnail = ({ asset }: { asset: StoredAsset }) => {
  const { uri } = useImage(asset, "thumbnail");
  return uri ? (
    <Image source={{ uri }} style={styles.thumbnail} />
  ) : (
    <IconTile icon={KIND_ICONS.image} />
  );
};

export const ClipTile = ({
  clip,
  isLocked,
}: {
  clip: ClipSummary;
  isLocked: boolean;
}) => {
  if (isLocked) return <IconTile icon="lock-outline" />;

  const asset = clip.kind === "image" && assetOf(clip);
  return asset ? (
    <Thumbnail asset={asset} />
  ) : (
    <IconTile icon={KIND_ICONS[clip.kind]} />
  );
};

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.tile, height: TILE_SIZE, width: TILE_SIZE },
});
