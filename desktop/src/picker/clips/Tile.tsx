import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import {
  mdiFileOutline,
  mdiImageOutline,
  mdiLinkVariant,
  mdiLockOutline,
  mdiText,
} from "@mdi/js";
import { Icon } from "../parts/Icon";
import { Picture } from "./Picture";

const ICONS = {
  text: mdiText,
  link: mdiLinkVariant,
  image: mdiImageOutline,
  file: mdiFileOutline,
};

interface Props {
  row: ClipSummary;
  needsPro: boolean;
}

export const Tile = ({ row: { kind, assetRef }, needsPro }: Props) => (
  <div className="tile" role="img" aria-label={t(`clip.kind.${kind}`)}>
    {kind === "image" && assetRef && !needsPro ? (
      <Picture assetRef={assetRef} size="tile" />
    ) : (
      <Icon path={needsPro ? mdiLockOutline : ICONS[kind]} />
    )}
  </div>
);
