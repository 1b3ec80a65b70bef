import type * as Content from "@crosscopy/clipboard";

/** These mark a secret only when their value is zero. */
const SWITCHES = ["CanIncludeInClipboardHistory", "CanUploadToCloudClipboard"];

/** The formats on offer, less the switches that allow keeping. One that cannot be read counts as a marker. */
export const listFormats = async (content: typeof Content) => {
  const listed: string[] = [];
  for (const format of content.availableFormats()) {
    const value = SWITCHES.includes(format)
      ? await content.getBuffer(format).catch(() => [])
      : [];
    if (!value[0]) listed.push(format);
  }
  return listed;
};
