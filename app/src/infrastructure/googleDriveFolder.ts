import { CloudError, type CloudFolder } from "@jackdaw/common/sync/cloudPlace";
import {
  APP_FOLDER,
  createDriveListing,
  fileSchema,
  type DriveFile,
} from "./googleDriveListing";
import {
  parseAnswer,
  requestDrive,
  type AccessToken,
} from "./googleDriveRequests";

/** Google Drive's hidden folder for this app. A file can be read or removed once it has been listed or written. */
export const googleDriveFolder = ({
  accessToken,
  origin = "https://www.googleapis.com",
}: {
  accessToken: AccessToken;
  origin?: string;
}): CloudFolder => {
  // Drive knows files by id, and lets several share a name.
  const { files, refresh } = createDriveListing(accessToken, origin);
  const named = (name: string) =>
    [...files.values()].filter((file) => file.name === name);
  const urlOf = ({ id }: DriveFile) =>
    `${origin}/drive/v3/files/${encodeURIComponent(id)}`;

  /** Resumable, since that takes any size and shows the file only once it is whole. */
  const upload = async (name: string, content: Uint8Array) => {
    const session = await requestDrive(
      accessToken,
      `${origin}/upload/drive/v3/files?uploadType=resumable`,
      {
        method: "POST",
        headers: {
          "Content-Type": "application/json; charset=UTF-8",
          "X-Upload-Content-Length": String(content.length),
        },
        body: JSON.stringify({ name, parents: [APP_FOLDER] }),
      },
    );
    const sessionUrl = session?.headers.get("Location");
    if (!sessionUrl?.startsWith(`${origin}/`))
      throw new CloudError("unreachable");

    const answer = await requestDrive(accessToken, sessionUrl, {
      method: "PUT",
      headers: { "Content-Type": "application/octet-stream" },
      body: content as Uint8Array<ArrayBuffer>,
      byteSize: content.length,
    });
    return { ...parseAnswer(fileSchema, answer?.body), size: content.length };
  };

  const removeAll = async (doomed: DriveFile[]) => {
    for (const file of doomed) {
      await requestDrive(accessToken, urlOf(file), { method: "DELETE" });
      files.delete(file.id);
    }
  };

  return {
    list: async () => {
      await refresh();
      return [...new Set([...files.values()].map(({ name }) => name))];
    },
    read: async (name) => {
      const file = named(name).at(-1);
      if (!file) return null;
      const answer = await requestDrive(
        accessToken,
        `${urlOf(file)}?alt=media`,
        { byteSize: file.size },
      );
      return answer?.body ?? null;
    },
    write: async (name, content) => {
      const replaced = named(name);
      const file = await upload(name, content);
      files.set(file.id, file);
      await removeAll(replaced);
    },
    remove: (name) => removeAll(named(name)),
  };
};
