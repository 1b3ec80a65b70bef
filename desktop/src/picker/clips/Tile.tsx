import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import {
  mdiFileOutline,
  mdiImageOutline,
  mdiLinkVariant,
  mdiLockOutline,
  mdiText,
} from "@mdi/js";
import { useEffect, useState } from "react";
import { Icon } from "../parts/Icon";
import { main, news } from "../state/main";
import { attempt } from "../state/shell";

const ICONS = {
  text: mdiText,
  link: mdiLinkVariant,
  image: mdiImageOutline,
  file: mdiFileOutline,
};

const Thumbnail = ({ assetRef }: { assetRef: string }) => {
  const [url, setUrl] = useState<string | null>(null);

  // Sync may bring the picture later than its clip.
  useEffect(() => {
    if (url) return;
    const load = () => attempt(main.thumbnail(assetRef).then(setUrl));
    load();
    return news.clipsChanged.subscribe(load);
  }, [assetRef, url]);

  return url ? <img src={url} alt="" /> : <Icon path={ICONS.image} />;
};

interface Props {
  row: ClipSummary;
  needsPro: boolean;
}

export const Tile = ({ row: { kind, assetRef }, needsPro }: Props) => (
  <div className="tile" role="img" aria-label={t(`clip.kind.${kind}`)}>
    {kind === "image" && assetRef && !needsPro ? (
      <Thumbnail assetRef={assetRef} />
    ) : (
      <Icon path={needsPro ? mdiLockOutline : ICONS[kind]} />
    )}
  </div>
);
