import type { Find } from "../clips/find";
import { openableUrl } from "../clips/link";
import { previewOf } from "../clips/preview";
import { t } from "../translations/translate";

const EMAIL = /^[^\s:/@]+@[^\s:/@]+$/;
/** Any such link but an IP address. */
const PHONE_NUMBER = /^(?!\d{1,3}(?:\.\d{1,3}){3}(?:\/|$))[\d\s+()./–-]+$/;
/** As in `+44 (0)20 7946 0958`. */
const NOT_DIALLED = /(?<=\d ?)\(0\)|[^\d+]/g;

const addressToOpen = (link: string) => {
  if (EMAIL.test(link)) return `mailto:${link}`;
  if (PHONE_NUMBER.test(link)) return `tel:${link.replace(NOT_DIALLED, "")}`;
  return openableUrl(link.replace(/^\/\//, ""));
};

interface FindChip {
  label: string;
  typeName: string;
  action: { open: string } | { copy: string };
}

/** What a find's chip shows, and what a tap does. Only a web, e-mail or phone link opens. */
export const chipOf = ({
  type,
  value,
  reading = value,
}: Omit<Find, "start" | "end">): FindChip => {
  const kind = type === "link" ? "link" : "text";
  const address = kind === "link" ? addressToOpen(value) : null;
  return {
    label: previewOf({ kind, text: reading, fileName: null }),
    typeName: t(`finds.type.${type}`),
    action: address ? { open: address } : { copy: reading },
  };
};
