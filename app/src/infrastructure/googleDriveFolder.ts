import { CloudError, type CloudFolder } from "@jackdaw/common/sync/cloudPlace";
import { parseJson } from "@jackdaw/common/system/json";
import * as z from "zod/mini";
import { requestDrive, type AccessToken } from "./googleDriveRequests";

const APP_FOLDER = "appDataFolder";
const LIST_QUERY = {
  spaces: APP_FOLDER,
  fields: "nextPageToken,files(id,name,size)",
  // Oldest first, so that a file written between two pages shifts nothing.
  orderBy: "modifiedTime",
  pageSize: "1000",
};

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.optional(z.coerce.number()),
});
const pageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.optional(z.string()),
});

type DriveFile = z.infer<typeof fileSchema>;

const parseAnswer = <Body>(schema: z.ZodMiniType<Body>, bytes?: Uint8Array) => {
  const body = parseJson(schema, new TextDecoder().decode(bytes));
  if (body === null) throw new CloudError("unreachable");
  return body;
};

/** Google Drive's hidden folder for this app. A file can be read or removed once it has been listed or written. */
export const googleDriveFolder = ({
  accessToken,
  origin = "https://www.googleapis.com",
}: {
  accessToken: AccessToken;
  origin?: string;
}): CloudFolder => {
  // Drive knows files by id, and lets several share a name.
  let files: DriveFile[] = [];
  const named = (name: string) => files.filter((file) => file.name === name);
  const urlOf = ({ id }: DriveFile) =>
    `${origin}/drive/v3/files/${encodeURIComponent(id)}`;

  const listFrom = async (pageToken?: string): Promise<DriveFile[]> => {
    const query = new URLSearchParams({
      ...LIST_QUERY,
      ...(pageToken && { pageToken }),
    });
    const answer = await requestDrive(
      accessToken,
      `${origin}/drive/v3/files?${query}`,
    );
    const page = parseAnswer(pageSchema, answer?.body);
    return page.nextPageToken
      ? [...page.files, ...(await listFrom(page.nextPageToken))]
      : page.files;
  };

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
      files = files.filter(({ id }) => id !== file.id);
    }
  };

  return {
    list: async () => {
      files = await listFrom();
      return [...new Set(files.map(({ name }) => name))];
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
      files.push(file);
      await removeAll(replaced);
    },
    remove: (name) => removeAll(named(name)),
  };
};
