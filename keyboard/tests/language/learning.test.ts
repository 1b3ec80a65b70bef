import {
  MAX_WORDS,
  withUse,
} from "@jackdaw/keyboard/src/engine/language/learning/learnedWords";
import { lastWord, openLanguage, touchOn } from "../support/language";

describe("words", () => {
  test("one insisted on twice is completed, corrected to and swiped", async () => {
    const language = await openLanguage();
    language.insist("zorbly");
    expect(language.offers("zorb")).not.toContain("zorbly");

    language.insist("zorbly");
    expect(language.offers("zorb")[0]).toBe("zorbly");
    expect(language.correct("zorlby")).toBe("zorbly");
    expect(language.swipe("zorbly")[0]).toBe("zorbly");
  });

  test.each(["teh", "dont", "i"])(
    "%s is left alone once it is learned",
    async (word) => {
      const language = await openLanguage();
      language.insist(word, 2);
      expect(language.correct(word)).toBeNull();
    },
  );

  test("slips, common words and offensive ones are not stored", async () => {
    const language = await openLanguage();
    for (const word of ["thr", "house", "fuckwit", "blorptastic"])
      language.leave(word, 3);
    await language.close();
    expect((await language.stored()).words).toMatchObject([
      { word: "blorptastic", count: 3, source: "typed" },
    ]);
  });

  test("an offensive one is not offered even when insisted on", async () => {
    const language = await openLanguage();
    language.insist("fuckwit", 2);
    expect(language.offers("fuckwi")).not.toContain("fuckwit");
  });

  test("a capital is kept until the word is used without one", async () => {
    const language = await openLanguage();
    language.leave("ask Zorbly", 2);
    expect(language.correct("zorbly")).toBe("Zorbly");
    language.insist("zorbly");
    expect(language.correct("zorbly")).toBeNull();
  });

  test("a full store drops a word seen once before any that is learned", () => {
    const full = Array.from({ length: MAX_WORDS }, (_, index) => ({
      word: `word${index}`,
      count: index === 7 ? 1 : 2,
    }));
    const words = withUse(full, "zorbly", 0);
    expect(words).toHaveLength(MAX_WORDS);
    expect(full.filter((entry) => !words.includes(entry))).toEqual([full[7]]);
  });
});

describe("contacts", () => {
  const withContacts = () =>
    openLanguage({
      settings: { learnContacts: true },
      contactNames: async () => [
        "Ottoline VRABECZ",
        "Ishita",
        "Dr. Green (work) 🦷",
        "Zoë N’Diayé",
      ],
    });

  test("their names are offered, and take no capital to a plain word", async () => {
    const language = await withContacts();
    expect(language.offers("vrabe")[0]).toBe("Vrabecz");
    expect(language.correct("ndiaye")).toBe("N’Diayé");
    expect(language.swipe("ottoline")).toContain("Ottoline");
    expect(language.correct("ishita")).toBe("Ishita");
    expect(language.correct("green")).toBeNull();
  });

  test("their names go with the switch, and reach no file even when used", async () => {
    const language = await withContacts();
    language.leave("ask Vrabecz", 3);
    await language.reopen({ learnContacts: false });
    expect(language.offers("vrabe")).not.toContain("Vrabecz");
    expect((await language.stored()).words).toEqual([]);
  });

  test("they are not read while the switch is off", async () => {
    const contactNames = jest.fn();
    await openLanguage({ contactNames });
    expect(contactNames).not.toHaveBeenCalled();
  });

  test("a locked device shows nothing learned, and learns nothing", async () => {
    const language = await withContacts();
    const known = () =>
      ["zorbly", "Vrabecz", "blorptastic"].filter((word) =>
        language.offers(word.slice(0, -1)).includes(word),
      );
    language.insist("zorbly", 2);

    await language.reopen({ isDeviceLocked: true });
    language.insist("blorptastic", 2);
    expect(known()).toEqual([]);
    expect(language.correct("teh")).toBe("the");

    await language.reopen();
    expect(known()).toEqual(["zorbly", "Vrabecz"]);
  });
});

describe("aim", () => {
  const typeToTheRight = (language) => {
    const word = lastWord(
      "into",
      Array.from("into", (key) => touchOn(key, 0.4)),
    );
    for (let time = 0; time < 100; time++)
      language.learn(word, { kept: "into", isInsisted: false });
  };
  const leftEdgeOfO = { 0: touchOn("o", -0.45) };

  test("a habit of landing to the right is allowed for, while the setting is on", async () => {
    const language = await openLanguage();
    expect(language.correct("live on", leftEdgeOfO)).toBeNull();

    typeToTheRight(language);
    expect(language.correct("live on", leftEdgeOfO)).toBe("in");
    expect(language.correct("live on")).toBeNull();

    await language.reopen({ adaptive: false });
    expect(language.correct("live on", leftEdgeOfO)).toBeNull();
  });

  test("no touch is kept while the setting is off", async () => {
    const language = await openLanguage({ settings: { adaptive: false } });
    typeToTheRight(language);
    await language.close();
    expect(await language.stored()).toBeNull();
  });
});
