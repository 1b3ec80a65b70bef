import { useImage } from "@jackdaw/app/src/common/clips/useImage";
import {
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import { t } from "@jackdaw/common/translations/translate";
import { Image } from "react-native";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

export const ImagePreview = ({ asset }: { asset: StoredAsset }) => {
  const styles = useStylesClipDetail();
  const { uri, isError, refetch } = useImage(asset, "preview");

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
