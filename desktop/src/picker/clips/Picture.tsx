import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import { mdiImageOutline } from "@mdi/js";
import { useEffect, useState } from "react";
import { Icon } from "../parts/Icon";
import { main, news } from "../state/main";
import { attempt } from "../state/shell";

/** A picture that the selection only passes over is not worth drawing. */
const DELAY_MS = { tile: 0, preview: 60 };

type Props = Parameters<Requests["picture"]>[0] & { label?: string };

export const Picture = ({ assetRef, size, label = "" }: Props) => {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    if (url) return;
    const load = () => attempt(main.picture({ assetRef, size }).then(setUrl));
    const timer = setTimeout(load, DELAY_MS[size]);
    // Sync may bring the picture later than its clip.
    const unsubscribe = news.clipsChanged.subscribe(load);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [assetRef, size, url]);

  return url ? <img src={url} alt={label} /> : <Icon path={mdiImageOutline} />;
};
