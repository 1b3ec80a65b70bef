import type { Cycle } from "../context";
import { decodeNote, encodeNote } from "../store/format";

export const publishNote = async ({ store, notes, crypto }: Cycle) => {
  const note = notes.own();
  if (note === null) return;

  const bytes = encodeNote(note);
  const ownFiles = () => store.list("note").filter(store.isOwn);
  if (ownFiles().at(-1)?.checksum !== (await crypto.sha256(bytes)))
    await store.write("note", bytes);
  for (const { name } of ownFiles().slice(0, -1)) await store.delete(name);
};

/** Passes on each other device's newest note, and reads no file twice. */
export const createNoteReader = () => {
  const notesByFile = new Map<string, string>();
  let passedOn: string | undefined;

  return async ({ store, notes }: Cycle) => {
    const newest = [
      ...new Map(
        store.list("note").map((file) => [file.writer, file]),
      ).values(),
    ];
    for (const file of newest) {
      if (notesByFile.has(file.name) || !store.skipped.mayTry(file)) continue;
      const note = await store.read(file, decodeNote);
      if (note !== null) notesByFile.set(file.name, note);
    }

    const others = newest
      .filter((file) => !store.isOwn(file))
      .flatMap(({ name }) => notesByFile.get(name) ?? []);
    if (JSON.stringify(others) === passedOn) return;
    await notes.receive(others);
    passedOn = JSON.stringify(others);
  };
};
