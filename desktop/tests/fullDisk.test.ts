import { fileOf } from "@jackdaw/common/tests/support/library";
import { RETRY_MS } from "../src/main/capture/backlog";
import { openHeadless } from "./support/headless";

const REPORT = { files: [fileOf("report.pdf", "application/pdf")] };

const open = async () => {
  const desktop = await openHeadless({ isPro: true });
  const { served, clock, copy, ask } = desktop;
  const { saveText } = served;
  const saves = ["saveText", "saveFile"].map((name) =>
    jest.spyOn(served, name),
  );
  return {
    ...desktop,
    saveText,
    fillDisk: (
      saveInstead = () => Promise.reject(new Error("The disk is full")),
    ) => saves.forEach((save) => save.mockImplementation(saveInstead)),
    makeRoom: async () => {
      saves.forEach((save) => save.mockRestore());
      clock.advance(RETRY_MS);
      await copy("afterwards");
      await ask.catchUp();
    },
  };
};

test("copies that wait for room do not come back after Clear history", async () => {
  const { fillDisk, makeRoom, copy, ask, previews } = await open();
  fillDisk();
  await copy("blue door");
  await copy(REPORT);
  expect((await ask.status()).waitingCopies).toBe(2);

  await ask.clear({ keepPins: true });
  await makeRoom();
  expect(await previews()).toEqual(["afterwards"]);
});

test.each(["fails", "works"])(
  "nor does one whose save is under way, and then %s",
  async (end) => {
    const { saveText, fillDisk, makeRoom, copy, ask, previews, history } =
      await open();
    let goOn;
    fillDisk(async (text) => {
      await new Promise((resolve) => (goOn = resolve));
      if (end === "fails") throw new Error("The disk is full");
      await saveText(text);
    });
    await copy("blue door");

    const clearing = ask.clear({ keepPins: true });
    await history.core.restore({ ids: ["no such clip"] });
    goOn();
    await clearing;
    expect((await ask.status()).waitingCopies).toBe(0);
    await makeRoom();
    expect(await previews()).toEqual(["afterwards"]);
  },
);

test("a deleted clip does not come back as the copy of it that waited", async () => {
  const { fillDisk, makeRoom, copy, ask, rows, previews } = await open();
  for (const content of ["blue door", REPORT]) await copy(content);
  fillDisk();
  for (const content of ["blue door", REPORT, "green tea"]) await copy(content);

  await ask.remove((await rows()).map(({ id }) => id));
  await makeRoom();
  expect(await previews()).toEqual(["afterwards", "green tea"]);
});
