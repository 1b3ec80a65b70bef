import { KIND_ICONS } from "@jackdaw/app/src/common/clips/appearance";
import { assetOf } from "@jackdaw/app/src/common/clips/assets";
import {
  IconTile,
  TILE_SIZE,
} from "@jackdaw/app/src/common/components/IconTile";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { radius } from "@jackdaw/common/theme/metrics";
import { useQuery } from "@tanstack/react-query";
import { Image, StyleSheet } from "react-native";

const Thumbnail = ({ asset }: { asset: StoredAsset }) => {
  const { thumbnail } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["thumbnail", asset],
    queryFn: () => thumbnail(asset),
  });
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
