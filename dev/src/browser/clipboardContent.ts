import { webCrypto } from "./webCrypto";

export const TEXT = "text/plain";
export const IMAGE = "image/png";

export interface Content {
  types: readonly string[];
  text: string;
  fingerprint: string;
}

/** Its state stays current. Only Chromium has this permission. */
const permission = navigator.permissions
  .query({ name: "clipboard-read" as PermissionName })
  .catch(() => null);

const readContent = async (): Promise<Content | null> => {
  if ((await permission)?.state !== "granted") return null;

  const text = await navigator.clipboard.readText();
  if (text)
    return { types: [TEXT], text, fingerprint: await webCrypto.sha256(text) };

  const [item] = await navigator.clipboard.read();
  const types = item?.types ?? [];
  const image = types.includes(IMAGE) ? await item?.getType(IMAGE) : null;
  const bytes = new Uint8Array((await image?.arrayBuffer()) ?? []);
  return { types, text, fingerprint: await webCrypto.sha256(bytes) };
};

/** Null where a look would raise a prompt, and in a window without focus. */
export const look = () => readContent().catch(() => null);
