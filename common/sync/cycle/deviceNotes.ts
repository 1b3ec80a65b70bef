import type { Cycle } from "../context";
import { decodeNote, encodeNote } from "../store/format";
import { knownNames, recordFile, removeFile } from "./knownFiles";

/** A device records only the notes that it wrote. */
const ownNotes = async ({ files, database }: Cycle) => {
  if (files.list("note").length === 0) return [];
  const known = await database.read(knownNames);
  return files.list("note").filter(({ name }) => known.has(name));
};

export const publishNote = async (cycle: Cycle) => {
  const { files, database, deviceNotes, crypto } = cycle;
  const note = deviceNotes.own();
  if (note === null) return;

  const bytes = encodeNote(note);
  const checksum = await crypto.sha256(bytes);
  const own = await ownNotes(cycle);
  const kept = own.filter((file) => file.checksum === checksum).at(-1);
  if (!kept) {
    const { name } = await files.write("note", bytes, { checksum });
    await database.write((db) => recordFile(db, name, bytes.length));
  }
  for (const file of own) if (file !== kept) await removeFile(cycle, file);
};

/** Passes on each other device's newest note, and reads no file twice. */
export const createNoteReader = () => {
  const notesByFile = new Map<string, string>();
  let passedOn: string | undefined;

  return async (cycle: Cycle) => {
    const { files, skipped, deviceNotes } = cycle;
    const own = await ownNotes(cycle);
    const newest = [
      ...new Map(
        files.list("note").map((file) => [file.writer, file]),
      ).values(),
    ].filter((file) => !own.includes(file));
    for (const file of newest) {
      if (notesByFile.has(file.name) || !skipped.mayTry(file)) continue;
      const note = await files.read(file, decodeNote);
      if (note !== null) notesByFile.set(file.name, note);
    }

    const others = newest.flatMap(({ name }) => notesByFile.get(name) ?? []);
    if (JSON.stringify(others) === passedOn) return;
    await deviceNotes.receive(others);
    passedOn = JSON.stringify(others);
  };
};
