import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

/** Drive may answer with fewer files than were asked for. */
const PAGE_SIZE = 3;

interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
  media?: Buffer;
}

interface Upload {
  name: string;
  parents?: string[];
}

interface StoredFile {
  id: string;
  name: string;
  content: Buffer;
}

const describe = ({ id, name, content }: StoredFile) => ({
  id,
  name,
  size: `${content.length}`,
});

const failure = (code: number, reason: string) => ({
  status: code,
  body: { error: { code, errors: [{ reason }] } },
});

/** The calls of Drive's v3 API that we use, as its documentation describes them, on loopback. */
export const startDriveMock = async () => {
  const drive = {
    files: [] as StoredFile[],
    validToken: "first",
    refusal: null as Parameters<typeof failure> | null,
    quota: Infinity,
    /** The path of each request so far. */
    requests: [] as string[],
  };
  const uploads: Upload[] = [];
  const changedIds: string[] = [];
  let lastId = 0;

  const add = (name: string, content: Buffer) => {
    const id = `id-${++lastId}`;
    drive.files.push({ id, name, content });
    changedIds.push(id);
    return { kind: "drive#file", id, name };
  };

  const list = (query: URLSearchParams) => {
    const files = query.get("spaces") === "appDataFolder" ? drive.files : [];
    const start = Number(query.get("pageToken")?.replace("~!+", "") ?? 0);
    const end = start + PAGE_SIZE;
    const asksForToken = query.get("fields")?.includes("nextPageToken");
    return {
      files: files.slice(start, end).map(describe),
      ...(asksForToken && end < files.length && { nextPageToken: `~!+${end}` }),
    };
  };

  const listChanges = (query: URLSearchParams): Answer => {
    const start = Number(query.get("pageToken") ?? NaN);
    if (!(start <= changedIds.length)) return failure(400, "invalid");

    const end = Math.min(start + PAGE_SIZE, changedIds.length);
    const ids =
      query.get("spaces") === "appDataFolder"
        ? changedIds.slice(start, end)
        : [];
    const changes = ids.map((fileId) => {
      const file = drive.files.find(({ id }) => id === fileId);
      return { fileId, removed: !file, file: file && describe(file) };
    });
    const token =
      end < changedIds.length ? "nextPageToken" : "newStartPageToken";
    return {
      body: {
        changes,
        ...(query.get("fields")?.includes(token) && { [token]: `${end}` }),
      },
    };
  };

  const upload = (method: string | undefined, url: URL, content: Buffer) => {
    if (url.searchParams.get("uploadType") !== "resumable")
      return failure(400, "badRequest");
    if (method === "POST") {
      const id = uploads.push(JSON.parse(content.toString()) as Upload) - 1;
      return { headers: { Location: `${url.href}&upload_id=${id}` } };
    }

    const begun = uploads[Number(url.searchParams.get("upload_id") ?? NaN)];
    if (!begun) return failure(404, "notFound");
    if (begun.parents?.[0] !== "appDataFolder")
      return failure(403, "insufficientFilePermissions");
    return content.length > drive.quota
      ? failure(403, "storageQuotaExceeded")
      : { body: add(begun.name, content) };
  };

  const answer = (request: IncomingMessage, content: Buffer): Answer => {
    const { method, headers } = request;
    const url = new URL(request.url ?? "", origin);
    drive.requests.push(url.pathname);
    if (headers.authorization !== `Bearer ${drive.validToken}`)
      return failure(401, "authError");
    if (drive.refusal) return failure(...drive.refusal);
    if (url.pathname === "/upload/drive/v3/files")
      return upload(method, url, content);
    if (url.pathname === "/drive/v3/files")
      return { body: list(url.searchParams) };
    if (url.pathname === "/drive/v3/changes/startPageToken")
      return { body: { startPageToken: `${changedIds.length}` } };
    if (url.pathname === "/drive/v3/changes")
      return listChanges(url.searchParams);

    const file = drive.files.find(
      ({ id }) => url.pathname === `/drive/v3/files/${id}`,
    );
    if (!file) return failure(404, "notFound");
    if (method === "DELETE") {
      drive.files = drive.files.filter((other) => other !== file);
      changedIds.push(file.id);
      return { status: 204 };
    }
    return url.searchParams.get("alt") === "media"
      ? { media: file.content }
      : { body: { id: file.id, name: file.name } };
  };

  const server = createServer((request, response) => {
    void buffer(request).then((content) => {
      const { status = 200, headers, body, media } = answer(request, content);
      response.writeHead(status, headers).end(media ?? JSON.stringify(body));
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(drive, {
    add,
    origin,
    dropConnections: () =>
      server.prependListener("request", ({ socket }) => socket.end()),
    close: () => server.close().closeAllConnections(),
  });
};
