import type { StoredAsset } from "@jackdaw/common/clips/assets";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../services/context";

/** Sharp on a tablet, and far lighter in memory than a whole photograph. */
const PREVIEW_PIXELS = 1600;

export const useImage = (asset: StoredAsset, size: "thumbnail" | "preview") => {
  const { library, thumbnail, ports } = useServices();
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: [size, asset],
    queryFn: () =>
      size === "thumbnail"
        ? thumbnail(asset)
        : ports.images.scaled(asset, PREVIEW_PIXELS),
    meta: { mayFail: true },
  });
  // Sync may bring an image's bytes after its clip.
  useEffect(
    () => (isError ? library.onAsset(() => void refetch()) : undefined),
    [isError, library, refetch],
  );

  return { uri, isError, refetch };
};
