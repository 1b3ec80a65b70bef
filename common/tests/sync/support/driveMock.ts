import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/** Drive may answer with fewer files than were asked for. */
const PAGE_SIZE = 3;

const failure = (code, reason) => ({
  status: code,
  body: { error: { code, errors: [{ reason }] } },
});

/** The calls of Drive's v3 API that we use, as its documentation describes them, on loopback. */
export const startDriveMock = async () => {
  const drive = {
    files: [],
    validToken: "first",
    refusal: null,
    quota: Infinity,
  };
  const sessions = [];

  const add = (name, content) => {
    const id = `id-${sessions.push(null)}`;
    drive.files.push({ id, name, content });
    return { kind: "drive#file", id, name };
  };

  const list = (query) => {
    const files = query.get("spaces") === "appDataFolder" ? drive.files : [];
    const start = Number(query.get("pageToken")?.replace("~!+", "") ?? 0);
    const end = start + PAGE_SIZE;
    const asksForToken = query.get("fields").includes("nextPageToken");
    return {
      files: files.slice(start, end).map(({ id, name, content }) => ({
        id,
        name,
        size: `${content.length}`,
      })),
      ...(asksForToken && end < files.length && { nextPageToken: `~!+${end}` }),
    };
  };

  const upload = (method, url, content) => {
    if (url.searchParams.get("uploadType") !== "resumable")
      return failure(400, "badRequest");
    if (method === "POST") {
      const id = sessions.push(JSON.parse(content)) - 1;
      return { headers: { Location: `${url}&upload_id=${id}` } };
    }

    const { name, parents } = sessions[url.searchParams.get("upload_id")];
    if (parents?.[0] !== "appDataFolder")
      return failure(403, "insufficientFilePermissions");
    return content.length > drive.quota
      ? failure(403, "storageQuotaExceeded")
      : { body: add(name, content) };
  };

  const answer = ({ method, headers }, url, content) => {
    if (headers.authorization !== `Bearer ${drive.validToken}`)
      return failure(401, "authError");
    if (drive.refusal) return failure(...drive.refusal);
    if (url.pathname === "/upload/drive/v3/files")
      return upload(method, url, content);
    if (url.pathname === "/drive/v3/files")
      return { body: list(url.searchParams) };

    const file = drive.files.find(
      ({ id }) => url.pathname === `/drive/v3/files/${id}`,
    );
    if (!file) return failure(404, "notFound");
    if (method === "DELETE") {
      drive.files = drive.files.filter((other) => other !== file);
      return { status: 204 };
    }
    return url.searchParams.get("alt") === "media"
      ? { media: file.content }
      : { body: { id: file.id, name: file.name } };
  };

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const {
      status = 200,
      headers,
      body,
      media,
    } = answer(request, url, await buffer(request));
    response.writeHead(status, headers).end(media ?? JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(drive, {
    add,
    origin: `http://127.0.0.1:${server.address().port}`,
    dropConnections: () =>
      server.prependListener("request", ({ socket }) => socket.end()),
    close: () => server.close().closeAllConnections(),
  });
};
