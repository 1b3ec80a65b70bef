import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { useEffect, useState } from "react";

/** A clip's long text or thumbnail. Null until it has been read, or if it cannot be. */
export const useLoaded = (
  load: (clip: SharedClip) => Promise<string | null>,
  clip: SharedClip,
) => {
  const [loaded, setLoaded] = useState<string | null>(null);
  useEffect(() => {
    let isWanted = true;
    void load(clip).then((content) => isWanted && setLoaded(content));
    return () => {
      isWanted = false;
    };
  }, [load, clip]);
  return loaded;
};
