import {
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import { t } from "@jackdaw/common/translations/translate";
import { useQuery } from "@tanstack/react-query";
import { Image } from "react-native";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

/** Sharp on a tablet, and far lighter in memory than a whole photograph. */
const PREVIEW_PIXELS = 1600;

export const ImagePreview = ({ asset }: { asset: StoredAsset }) => {
  const styles = useStylesClipDetail();
  const { images } = useServices().ports;
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["preview", asset],
    queryFn: () => images.scaled(asset, PREVIEW_PIXELS),
    gcTime: 0,
  });

  if (isError)
    return <ErrorState title={t("clipDetail.brokenImage")} onRetry={refetch} />;
  if (!uri) return <LoadingState />;
  return (
    <Image
      accessible
      aria-label={asset.fileName ?? t("clip.kind.image")}
      source={{ uri }}
      resizeMode="contain"
      style={styles.viewer}
    />
  );
};
