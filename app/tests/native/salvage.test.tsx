import { readFileSync } from "node:fs";
import { installPhoneSystem } from "./support/phoneSystem";

test("a phone salvages a set-aside database through Expo's files, and removes it at the next erasure", async () => {
  installPhoneSystem("android");
  const { File } = jest.requireActual("expo-file-system");
  const { expoSqliteFolder: databaseFolder } = jest.requireActual(
    "@jackdaw/app/src/infrastructure/expoSqlite",
  );
  const { openLibrary } = jest.requireActual(
    "@jackdaw/common/tests/support/library",
  );

  await (await databaseFolder.open("clips.db")).close();
  const bytes = readFileSync("common/tests/samples/database-5/clips.db");
  new File("file:///databases/clips.db").write(
    new Uint8Array(bytes).fill(0, 0, 4096),
  );
  await databaseFolder.rename("clips.db", "clips.db.unreadable-1");

  const { library, previews } = await openLibrary({ databaseFolder });
  expect(library.salvageNotice.getState()).toBeGreaterThan(3);
  expect(await previews()).toHaveLength(library.salvageNotice.getState());

  await library.clear({ keepPins: true });
  await library.tidy();
  expect(await databaseFolder.list()).toEqual([]);
});
