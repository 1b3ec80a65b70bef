import { UNDO_MS } from "@jackdaw/common/clips/limits";
import { openPair, syncAll, whileApart } from "./support/devices";

const pinned = { pinnedAt: expect.any(Number) };

test("text arrives exactly as it was copied", async () => {
  const texts = [
    "\t a\r\nb  \n",
    "שלום",
    "👩‍💻🇫🇷",
    "a\0b",
    "\uFEFFa",
    "a\uD83D",
    "a",
    "a ",
  ];
  const { phone, tablet } = await openPair(...texts, "https://example.com");

  expect(await tablet.rows()).toEqual(await phone.rows());
  expect((await tablet.live()).slice(0, -1)).toMatchObject(
    texts.map((text) => ({ text, sourceDevice: "Phone", syncState: "synced" })),
  );
});

describe.each(["phone", "tablet"])("when the %s reconnects first", (first) => {
  /** The live clips on both devices, after they did this work apart. */
  const outcome = async (texts, work) => {
    const pair = await openPair(...texts);
    const { phone, tablet } = pair;
    const order = first === "phone" ? [phone, tablet] : [tablet, phone];
    await whileApart(order, () => work(pair));

    const inOrder = async (device) =>
      (await device.live()).sort(
        (a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id),
      );
    expect(await inOrder(tablet)).toEqual(await inOrder(phone));
    return inOrder(phone);
  };

  test("the same text saved on both is one clip: the newest copy, pinned if either was", async () => {
    let newest;
    const clips = await outcome([], async ({ phone, tablet }) => {
      await phone.library.pin(...(await phone.saveAll("blue door")));
      await tablet.wait(5_000);
      await tablet.saveAll("blue door");
      newest = tablet.clock.now();
    });
    expect(clips).toMatchObject([
      { text: "blue door", createdAt: newest, ...pinned },
    ]);
  });

  test("a pin survives when its clip gives way to a twin", async () => {
    const clips = await outcome(
      ["blue door", "blue dor"],
      async ({ phone, tablet, ids }) => {
        await phone.library.pin(ids[0]);
        await tablet.library.editText(ids[1], "blue door");
      },
    );
    expect(clips).toMatchObject([{ text: "blue door", ...pinned }]);
  });

  test.each([0, 5_000])(
    "a pin and an edit both survive, with the pin %i ms late",
    async (lateMs) => {
      const clips = await outcome(
        ["room 12"],
        async ({ phone, tablet, ids }) => {
          await phone.wait(lateMs);
          await phone.library.pin(ids[0]);
          await tablet.wait(1_000);
          await tablet.library.editText(ids[0], "room 14");
        },
      );
      expect(clips).toMatchObject([{ text: "room 14", ...pinned }]);
    },
  );

  test.each([
    ["edit", ({ library }, id) => library.editText(id, "room 14"), ["room 14"]],
    ["copy", ({ library }) => library.saveText("room 12"), ["room 12"]],
    ["pin", ({ library }, id) => library.pin(id), []],
  ])("a delete meets a later %s", async (_, change, texts) => {
    const clips = await outcome(["room 12"], async ({ phone, tablet, ids }) => {
      await phone.erase(ids[0]);
      await tablet.wait(60_000);
      await change(tablet, ids[0]);
    });
    expect(clips.map(({ text }) => text)).toEqual(texts);
  });

  test.each([
    ["copy", ({ library }) => library.saveText("room 12"), []],
    ["edit", ({ library }, id) => library.editText(id, "room 14"), ["room 14"]],
  ])(
    "a delete meets an earlier %s, and takes only the text that it saw",
    async (_, change, texts) => {
      const clips = await outcome(
        ["room 12"],
        async ({ phone, tablet, ids }) => {
          await change(tablet, ids[0]);
          await phone.wait(60_000);
          await phone.erase(ids[0]);
        },
      );
      expect(clips.map(({ text }) => text)).toEqual(texts);
    },
  );

  test.each([0, 5_000])(
    "copying again %i ms late is no edit: both texts survive",
    async (lateMs) => {
      let id;
      const clips = await outcome(["milk"], async ({ phone, tablet, ids }) => {
        [id] = ids;
        await tablet.wait(1_000);
        await tablet.library.editText(id, "milk, eggs");
        await phone.wait(lateMs);
        await phone.saveAll("milk");
      });
      expect(clips).toMatchObject([
        { id, text: "milk, eggs" },
        { text: "milk" },
      ]);
    },
  );

  test("of two edits the later wins the clip, and the other becomes a clip of its own", async () => {
    let id;
    const clips = await outcome(["milk"], async ({ phone, tablet, ids }) => {
      [id] = ids;
      await phone.library.pin(id);
      await phone.library.editText(id, "milk, tea");
      await tablet.wait(1_000);
      await tablet.library.editText(id, "milk, eg");
      await tablet.library.editText(id, "milk, eggs");
    });
    expect(clips).toMatchObject([
      { id, text: "milk, eggs", ...pinned },
      { text: "milk, tea", pinnedAt: null },
    ]);
  });

  test.each([
    [true, 0, 1],
    [true, 5_000, 1],
    [false, 5_000, 0],
  ])(
    "a Clear with keepPins %s meets a pin made %i ms late, and leaves %i",
    async (keepPins, lateMs, count) => {
      let id;
      const clips = await outcome(
        ["keys", "chaff"],
        async ({ phone, tablet, ids }) => {
          [id] = ids;
          await tablet.wait(lateMs);
          await tablet.library.pin(id);
          await tablet.saveAll("unseen");
          await phone.wait(1_000);
          await phone.library.clear({ keepPins });
        },
      );
      expect(clips).toMatchObject([
        ...Array(count).fill({ id, text: "keys", ...pinned }),
        { text: "unseen" },
      ]);
    },
  );

  test("a Clear does not move an earlier delete past a copy that was made in between", async () => {
    const clips = await outcome(["room 12"], async ({ phone, tablet, ids }) => {
      await phone.library.remove(ids);
      await tablet.wait(1_000);
      await tablet.saveAll("room 12");
      await phone.wait(2_000);
      await phone.library.clear({ keepPins: true });
    });
    expect(clips).toMatchObject([{ text: "room 12" }]);
  });

  test("two clips can swap their texts", async () => {
    const clips = await outcome(["a", "b"], async ({ phone, ids }) => {
      await phone.library.editText(ids[0], "spare");
      await phone.library.editText(ids[1], "a");
      await phone.library.editText(ids[0], "b");
    });
    expect(clips.map(({ text }) => text)).toEqual(["b", "a"]);
  });
});

test("a pinned clip that is deleted and copied again is unpinned everywhere", async () => {
  const { phone, tablet, ids } = await openPair("blue door");
  await phone.library.pin(ids[0]);
  await syncAll(phone, tablet);
  await whileApart([phone, tablet], async () => {
    await phone.erase(ids[0]);
    await phone.saveAll("blue door");
  });
  expect(await tablet.live()).toMatchObject([{ pinnedAt: null }]);
});

test("a delete is sent only once Undo has lapsed, and a pin meanwhile leaves it hidden", async () => {
  const { phone, tablet, ids } = await openPair("blue door");
  await phone.library.remove([ids[0]]);
  await tablet.library.pin(ids[0]);
  await syncAll(phone, tablet);
  expect(await tablet.previews()).toEqual(["blue door"]);
  expect(await phone.previews()).toEqual([]);

  await phone.wait(2 * UNDO_MS);
  await syncAll(phone, tablet);
  expect(await tablet.rows()).toMatchObject([{ text: null, hash: null }]);
});

test("a clip that its pin spared from a Clear stays when it is unpinned, and goes when it is deleted", async () => {
  const { cloud, phone, tablet, ids } = await openPair("keys");
  await whileApart([phone, tablet], async () => {
    await tablet.library.pin(ids[0]);
    await phone.library.clear({ keepPins: true });
  });
  await phone.library.unpin(ids[0]);
  await syncAll(phone, tablet);
  expect(await tablet.live()).toMatchObject([{ text: "keys", pinnedAt: null }]);

  await tablet.erase(ids[0]);
  await syncAll(tablet, phone);
  expect(await phone.live()).toEqual([]);
  expect(cloud.holds("keys")).toBe(false);
});

test("two free devices that pin three each keep all six, and can pin no more", async () => {
  const { phone, tablet, ids } = await openPair(..."abcdefg");
  phone.tier.isPro = tablet.tier.isPro = false;
  await whileApart([phone, tablet], async () => {
    for (const id of ids.slice(0, 3)) await phone.library.pin(id);
    for (const id of ids.slice(3, 6)) await tablet.library.pin(id);
  });

  expect((await phone.live()).filter(({ pinnedAt }) => pinnedAt)).toHaveLength(
    6,
  );
  expect(await phone.library.pin(ids[6])).toBe("pinLimit");
});
