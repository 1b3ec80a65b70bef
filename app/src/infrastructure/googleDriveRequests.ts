import {
  CloudError,
  SLOWEST_BYTES_PER_MS,
  type CloudTrouble,
} from "@jackdaw/common/sync/cloudPlace";
import { parseJson } from "@jackdaw/common/system/json";
import * as z from "zod/mini";

/** A request gets this long, and more for each byte that it moves. */
const BASE_TIMEOUT_MS = 30_000;

/** Given a token that Drive has just rejected, it must fetch a new one. */
export type AccessToken = (rejected?: string) => Promise<string>;

interface DriveRequest extends Pick<RequestInit, "method" | "body"> {
  headers?: Record<string, string>;
  /** How many bytes are expected to move, either way. */
  byteSize?: number;
}

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

// Drive answers 403 for a full account and for a rate limit as well as for a refusal.
const troubleOf = (status: number, body: string): CloudTrouble => {
  const reason = parseJson(errorSchema, body)?.error.errors[0]?.reason ?? "";
  if (reason === "storageQuotaExceeded") return "full";
  if (reason.endsWith("LimitExceeded")) return "unreachable";
  return status === 401 || status === 403 ? "refused" : "unreachable";
};

const send = async (
  url: string,
  { headers, byteSize = 0, ...init }: DriveRequest,
  token: string,
) => {
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(),
    BASE_TIMEOUT_MS + byteSize / SLOWEST_BYTES_PER_MS,
  );
  try {
    const response = await fetch(url, {
      ...init,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      signal: timeout.signal,
    });
    const body = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  } catch (cause) {
    throw new CloudError("unreachable", { cause });
  } finally {
    clearTimeout(timer);
  }
};

/** Calls Drive, renewing an expired token once. Null means that there is no such file. */
export const requestDrive = async (
  accessToken: AccessToken,
  url: string,
  request: DriveRequest = {},
) => {
  const token = await accessToken();
  let answer = await send(url, request, token);
  if (answer.status === 401)
    answer = await send(url, request, await accessToken(token));

  const { status, body } = answer;
  if (status < 300) return answer;
  if (status === 404) return null;
  throw new CloudError(troubleOf(status, new TextDecoder().decode(body)));
};

export const parseAnswer = <Body>(
  schema: z.ZodMiniType<Body>,
  bytes?: Uint8Array,
) => {
  const body = parseJson(schema, new TextDecoder().decode(bytes));
  if (body === null) throw new CloudError("unreachable");
  return body;
};
