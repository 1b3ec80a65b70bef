import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import { chipOf } from "@jackdaw/common/finds/chip";
import { t } from "@jackdaw/common/translations/translate";
import type { Detail } from "@jackdaw/desktop/src/contracts/messages";
import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import { IconButton } from "../parts/Icon";
import { Marked } from "../parts/Marked";
import { excludeApp, openLink } from "../state/actions";
import { useList } from "../state/list";
import { showPart, usePreview } from "../state/preview";
import { attempt, useShell } from "../state/shell";
import { NameBar } from "./Naming";
import { Picture } from "./Picture";

const CONTENT_ID = "preview";
/** The share of its height that the preview scrolls by. */
const PAGE = 0.8;

/** Past the end of one part of a long text comes the next. */
export const scrollPreview = (direction: 1 | -1) => {
  const content = document.getElementById(CONTENT_ID);
  const shown = usePreview.getState();
  if (!content || !shown) return;

  const before = content.scrollTop;
  content.scrollTop += direction * PAGE * content.clientHeight;
  const next = shown.part + direction;
  if (content.scrollTop === before && next >= 0 && next < shown.parts)
    void showPart(next);
};

const scrollToFirstMatch = (content: HTMLElement | null) =>
  content?.querySelector("mark")?.scrollIntoView({ block: "center" });

interface ContentProps {
  row: ClipSummary;
  passages: string[];
  query: string;
}

const Content = ({ row, passages, query }: ContentProps) => {
  const isPro = useShell(({ status }) => status?.isPro ?? false);

  return (
    <div
      id={CONTENT_ID}
      className="content"
      ref={scrollToFirstMatch}
      role="region"
      aria-label={t("desktop.preview.title")}
      tabIndex={0}
    >
      {row.kind === "image" && row.assetRef && !isLocked(isPro, row) && (
        <div className="picture">
          <Picture
            assetRef={row.assetRef}
            size="preview"
            label={t("clip.kind.image")}
          />
        </div>
      )}
      {passages.map((passage, index) => (
        <p key={index}>
          <Marked text={passage} query={query} />
        </p>
      ))}
      {isLocked(isPro, row) && <small>{t("desktop.paste.needsPro")}</small>}
    </div>
  );
};

const Parts = ({ part, parts }: Detail) => (
  <div className="bar">
    <small>{t("desktop.preview.part", { part: part + 1, parts })}</small>
    <IconButton
      icon={mdiChevronLeft}
      label={t("desktop.preview.previous")}
      disabled={part === 0}
      onClick={() => void showPart(part - 1)}
    />
    <IconButton
      icon={mdiChevronRight}
      label={t("desktop.preview.next")}
      disabled={part === parts - 1}
      onClick={() => void showPart(part + 1)}
    />
  </div>
);

const Links = ({ links }: Detail) => {
  const chips = links.flatMap((value) => {
    const { label, action } = chipOf({ type: "link", value });
    return "open" in action ? { label, url: action.open } : [];
  });
  if (chips.length === 0) return null;

  return (
    <div className="links" role="group" aria-label={t("desktop.preview.links")}>
      {chips.map(({ label, url }, index) => (
        <button
          key={index}
          className="pill"
          title={url}
          onClick={() => attempt(openLink(url))}
        >
          {label}
        </button>
      ))}
    </div>
  );
};

const Source = ({ app }: { app: string }) => {
  const isExcluded = useShell(({ status }) =>
    status?.excludedApps.includes(app),
  );

  return (
    <div className="bar">
      <small>{t("desktop.preview.source", { app })}</small>
      {!isExcluded && (
        <button className="plain" onClick={() => attempt(excludeApp(app))}>
          {t("desktop.excluded.add")}
        </button>
      )}
    </div>
  );
};

/** The whole of the selected clip, beside the list. */
export const Preview = () => {
  const shown = usePreview();
  const listing = useList((list) => list.listing);
  if (!listing?.rows.length) return null;
  const row = listing.rows.find(({ id }) => id === shown?.id);

  return (
    <div className="preview card">
      {shown && row && (
        <>
          <NameBar row={row} />
          <Content
            key={[row.id, shown.search, shown.part].join()}
            row={row}
            passages={shown.passages}
            query={shown.search}
          />
          <Links {...shown} />
          {shown.parts > 1 && <Parts {...shown} />}
          {shown.app && <Source app={shown.app} />}
        </>
      )}
    </div>
  );
};
