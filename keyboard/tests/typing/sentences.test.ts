import { openKeyboard } from "../support/keyboard";

const open = (text = "") =>
  openKeyboard({ text, traits: { capitalization: "sentences" } });

const typed = async (keys: string, before = "") => {
  const { type, text } = await open(before);
  type(keys);
  return text();
};

test.each([
  "The dog ate its food ",
  "Its color is red ",
  "Its great size helps, and its length is right.",
  "She lets me drive when he is ill ",
  "Well go on, they were not here.",
  "In the U.S. about it, at Acme Inc. too",
  "My wi-fi and sci-fi e-mail is un-cool, so get 'em ",
  "Write to teh-smith@example.com ",
  "Ich komme morgen und bringe dir das brot mit ",
  "Die kinder spielen im garten ",
  "But 'tis what the rain'll do ",
  "Danke!",
  "On mange une pizza ce soir ",
  "No se donde esta mi perro.",
  "A domani sera ",
  "Ik ben over een uur thuis ",
  "Toi khong biet ban o dau ",
])("%j stays as it is typed", async (text) => {
  expect(await typed(text)).toBe(text);
});

test.each([
  ["its going to rain ", "It's going to rain "],
  ["i know its late but its fine ", "I know it's late but it's fine "],
  ["its{raining}", "It's raining"],
  ["its not ⌫so ", "Its not so "],
  ["ill be there, lets go.", "I'll be there, let's go."],
  ["were going home ", "We're going home "],
  ["teh qiuck borwn fox jumsp ", "The quick brown fox jumps "],
  [
    "we had aglio e olio at teh resturant ",
    "We had aglio e olio at the restaurant ",
  ],
  ["teh sign said bis bald. teh end ", "The sign said bis bald. The end "],
  ["wait...wrold ", "Wait...world "],
  ["a wlel-knwon fact ", "A well-known fact "],
  ["she said 'teh wrold' ", "She said 'the world' "],
  ["yes,no,mabye ", "Yes,no,maybe "],
  ["teh😀", "The😀"],
  ["great 👍🏽  next! 😀 more", "Great 👍🏽. Next! 😀 More"],
])("%j gives %j", async (keys, text) => {
  expect(await typed(keys)).toBe(text);
});

test("a correction is taken back once its sentence shows another language", async () => {
  const { type, text, suggestions } = await open();
  type("bringe ");
  expect(text()).toBe("Bring ");
  type("dir das brot mit");
  expect(text()).toBe("Bringe dir das brot mit");
  expect(suggestions().map(({ role }) => role)).not.toContain("correction");
});

test("a sentence that was begun earlier shows its language too", async () => {
  expect(await typed("bringe ", "Ich komme und ")).toBe(
    "Ich komme und bringe ",
  );
});
