import type { StoredAsset } from "@jackdaw/common/clips/assets";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../services/context";
import { CLIPS_KEY } from "./freshness";

/** Sharp on a tablet, and far lighter in memory than a whole photograph. */
const PREVIEW_PIXELS = 1600;

/** Its data is a `data:` address. */
export const useImage = (asset: StoredAsset, size: "thumbnail" | "preview") => {
  const { thumbnail, ports } = useServices();
  return useQuery({
    queryKey: [CLIPS_KEY, size, asset],
    queryFn: () =>
      size === "thumbnail"
        ? thumbnail(asset)
        : ports.images.scaled(asset, PREVIEW_PIXELS),
    // An image never changes, but sync may bring its bytes after its clip.
    staleTime: ({ state }) => (state.data === undefined ? 0 : "static"),
  });
};
