import { googleDriveFolder } from "@jackdaw/app/src/infrastructure/googleDriveFolder";
import { startDriveMock } from "@jackdaw/dev/src/fakes/driveMock";

let drive, folder, accessToken;

beforeEach(async () => {
  drive = await startDriveMock();
  let token = "first";
  accessToken = jest.fn(async (rejected) =>
    rejected ? (token = "renewed") : token,
  );
  folder = googleDriveFolder({ origin: drive.origin, accessToken });
});
afterEach(() => drive.close());

test("an expired token is renewed, and a revoked one is a refusal", async () => {
  drive.validToken = "renewed";
  await folder.write("a", new Uint8Array(1));
  expect(accessToken).toHaveBeenCalledWith("first");
  expect(drive.files).toHaveLength(1);

  drive.validToken = "none";
  await expect(folder.list()).rejects.toMatchObject({ trouble: "refused" });
});

test.each([
  [403, "userRateLimitExceeded", "unreachable"],
  [403, "rateLimitExceeded", "unreachable"],
  [429, "rateLimitExceeded", "unreachable"],
  [503, "backendError", "unreachable"],
  [404, "notFound", "unreachable"],
  [403, "domainPolicy", "refused"],
])(
  "a listing answered with %i %s is %s, never empty",
  async (status, reason, trouble) => {
    drive.refusal = [status, reason];
    await expect(folder.list()).rejects.toMatchObject({ trouble });
  },
);

test("a dropped connection is not a missing file", async () => {
  await folder.write("a", new Uint8Array(1));
  drive.dropConnections();
  await expect(folder.read("a")).rejects.toMatchObject({
    trouble: "unreachable",
  });
});

test("a full account says so, and keeps the file as it was", async () => {
  drive.quota = 1;
  await folder.write("a", new Uint8Array(1));
  await expect(folder.write("a", new Uint8Array(2))).rejects.toMatchObject({
    trouble: "full",
  });
  expect(await folder.read("a")).toHaveLength(1);
});

test("after the first listing, a poll asks only what has changed", async () => {
  for (const name of "abcdefg") drive.add(name, Buffer.alloc(1));
  await folder.list();
  const other = googleDriveFolder({ origin: drive.origin, accessToken });
  for (const name of (await other.list()).slice(1)) await other.remove(name);
  await other.write("h", new Uint8Array(2));

  expect(await folder.list()).toEqual(["a", "h"]);
  expect(await folder.read("h")).toHaveLength(2);
  drive.requests = [];
  await folder.list();
  expect(drive.requests).toEqual(["/drive/v3/changes"]);
});

test("a new token may be another account's, so its folder is listed afresh", async () => {
  drive.add("mine", Buffer.alloc(1));
  await folder.list();
  drive.validToken = "renewed";
  drive.files = [{ id: "x", name: "theirs", content: Buffer.alloc(1) }];

  expect(await folder.list()).toEqual(["theirs"]);
});

test("files that share a name count as one: the newest is read, and all are removed", async () => {
  for (const size of [1, 2, 3, 4]) drive.add("a", Buffer.alloc(size));

  expect(await folder.list()).toEqual(["a"]);
  expect(await folder.read("a")).toHaveLength(4);
  await folder.remove("a");
  expect(drive.files).toEqual([]);
});
