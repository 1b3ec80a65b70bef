import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { useEffect, useState } from "react";

/** A page of a clip's text, or its thumbnail. Undefined until it has been read, and null if it cannot be. */
export const useLoaded = <Content>(
  load: (clip: SharedClip) => Promise<Content | null>,
  clip: SharedClip,
) => {
  const [loaded, setLoaded] = useState<Content | null>();
  useEffect(() => {
    let isWanted = true;
    void load(clip).then((content) => isWanted && setLoaded(content));
    return () => {
      isWanted = false;
    };
  }, [load, clip]);
  return loaded;
};
