import * as z from "zod/mini";
import {
  parseAnswer,
  requestDrive,
  type AccessToken,
} from "./googleDriveRequests";

export const APP_FOLDER = "appDataFolder";

const PAGE = { spaces: APP_FOLDER, pageSize: "1000" };
const FILES_QUERY = {
  ...PAGE,
  fields: "nextPageToken,files(id,name,size)",
  // Oldest first, so that a file written between two pages shifts nothing.
  orderBy: "modifiedTime",
};
const CHANGES_QUERY = {
  ...PAGE,
  fields: "nextPageToken,newStartPageToken,changes(fileId,file(id,name,size))",
};

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.optional(z.coerce.number()),
});
export type DriveFile = z.infer<typeof fileSchema>;

const token = z.optional(z.string());
const startSchema = z.object({ startPageToken: z.string() });
const filesSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: token,
});
const changesSchema = z.object({
  /** A change has no file once that is removed. */
  changes: z.array(
    z.object({ fileId: z.string(), file: z.optional(fileSchema) }),
  ),
  nextPageToken: token,
  newStartPageToken: token,
});

/** The app folder's files by id: listed once, and then kept up through Drive's feed of changes. */
export const createDriveListing = (
  accessToken: AccessToken,
  origin: string,
) => {
  const files = new Map<string, DriveFile>();
  let feed: { pageToken: string; access: string } | null = null;

  const ask = async <Body>(
    path: string,
    query: Record<string, string>,
    schema: z.ZodMiniType<Body>,
  ) => {
    const url = `${origin}/drive/v3/${path}?${new URLSearchParams(query)}`;
    return parseAnswer(schema, (await requestDrive(accessToken, url))?.body);
  };

  const listFrom = async (pageToken?: string): Promise<DriveFile[]> => {
    const page = await ask(
      "files",
      { ...FILES_QUERY, ...(pageToken && { pageToken }) },
      filesSchema,
    );
    return page.nextPageToken
      ? [...page.files, ...(await listFrom(page.nextPageToken))]
      : page.files;
  };

  /** This and the next return where the feed goes on. */
  const listAll = async () => {
    const { startPageToken } = await ask(
      "changes/startPageToken",
      {},
      startSchema,
    );
    const listed = await listFrom();
    files.clear();
    for (const file of listed) files.set(file.id, file);
    return startPageToken;
  };

  const follow = async (pageToken: string): Promise<string | undefined> => {
    const page = await ask(
      "changes",
      { ...CHANGES_QUERY, pageToken },
      changesSchema,
    );
    for (const { fileId, file } of page.changes) {
      if (file) files.set(fileId, file);
      else files.delete(fileId);
    }
    return page.nextPageToken
      ? follow(page.nextPageToken)
      : page.newStartPageToken;
  };

  /** Starts over after a failure, and with each new access token, which may be another account's. */
  const refresh = async () => {
    const last = feed;
    feed = null;
    const access = await accessToken();
    const followed = last?.access === access && (await follow(last.pageToken));
    const pageToken =
      followed && access === (await accessToken()) ? followed : await listAll();
    feed = { pageToken, access };
  };

  return { files, refresh };
};
