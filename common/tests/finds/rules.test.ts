import { chipOf } from "@jackdaw/common/finds/chip";
import { scanText } from "@jackdaw/common/finds/scan";
import fc from "fast-check";

const WEDNESDAY = new Date(2027, 0, 6, 12).getTime();

const scan = (text) => scanText(text, WEDNESDAY);
const found = async (text) =>
  (await scan(text)).map(
    ({ type, value, reading }) => `${type}: ${reading ?? value}`,
  );

test.each([
  ["(see https://example.com/a_(b)).", "link: https://example.com/a_(b)"],
  ["Write to ada@example.org!", "link: ada@example.org"],
  ["Verify at example.com/code/123456", "link: example.com/code/123456"],
  ["Your PIN is 7305", "code: 7305"],
  ["Gate code changed to 4471", "code: 4471"],
  ["Your code is below.\n\n4821", "code: 4821"],
  ["code 482 913", "code: 482913"],
  ["48291355 is your Acme OTP", "code: 48291355"],
  ["Passcode: K7Q2M9. Questions? Call 555-010-4477", "code: K7Q2M9"],
  ["To sign in with card 4417, enter 902114", "code: 902114"],
  ["Your code is 482913. It expires in 10 minutes.", "code: 482913"],
  ["您的验证码是 551902", "code: 551902"],
  ["Ваш код: 5519", "code: 5519"],
  ["Enter 4829 to confirm your phone number", "code: 4829"],
  ["Uw verificatiecode is 482913", "code: 482913"],
  [
    "Ship to:\n350 Alder Avenue, Apt 4B\nNew York, NY 10118\nThanks",
    "address: 350 Alder Avenue, Apt 4B, New York, NY 10118",
  ],
  [
    "It is 221B Baker Street, London NW1 6XE.",
    "address: 221B Baker Street, London NW1 6XE",
  ],
  [
    "90, rue Laurier, Gatineau (Québec) J8X 4A6",
    "address: 90, rue Laurier, Gatineau (Québec) J8X 4A6",
  ],
  ["Hauptstraße 12, 10115 Berlin", "address: Hauptstraße 12, 10115 Berlin"],
  ["im at 12 main street now", "address: 12 main street"],
  ["10 Alder Street. OK then", "address: 10 Alder Street"],
  ["Room 12 tomorrow", "date: Thu 7 Jan 2027"],
  ["Due tomorrow", "date: Thu 7 Jan 2027"],
  ["Due Monday", "date: Mon 11 Jan 2027"],
  ["Sent last Friday", "date: Fri 1 Jan 2027"],
  ["Due 2027-02-15", "date: Mon 15 Feb 2027"],
  ["Due 25/12/2027", "date: Sat 25 Dec 2027"],
  ["Due 03/04/2027", "date: 03/04/2027"],
  ["Born 4 July 1976", "date: Sun 4 Jul 1976"],
  [
    "Lunch with Sam tomorrow at noon",
    "plan: Lunch with Sam, Thu 7 Jan 2027, 12 pm",
  ],
  [
    "Dinner at Café Lumière, Friday at 7",
    "plan: Dinner at Café Lumière, Fri 8 Jan 2027, 7:00",
  ],
  ["14 March at 6:30 pm: yoga", "plan: Yoga, Sun 14 Mar 2027, 6:30 pm"],
  ["Meeting at 3pm", "plan: Meeting, 3 pm"],
])("%j holds %s", async (text, find) => {
  expect(await found(text)).toEqual([find]);
});

describe.each([
  [
    "a place or link inside a plan",
    {
      "Dinner at 221B Baker Street on Friday at 7pm": [
        "plan: Dinner, Fri 8 Jan 2027, 7 pm",
        "address: 221B Baker Street",
      ],
      "Party on Friday at 14 Alder St. at 7pm": [
        "plan: Party, Fri 8 Jan 2027, 7 pm",
        "address: 14 Alder St",
      ],
      "Meeting https://example.com/j/2027-03-04 tomorrow at 10am": [
        "plan: Meeting, Thu 7 Jan 2027, 10 am",
        "link: https://example.com/j/2027-03-04",
      ],
    },
  ],
  [
    "a missing year or week",
    {
      "Wedding on September 18": ["plan: Wedding, Sat 18 Sep 2027"],
      "Meeting on January 4": ["plan: Meeting, Mon 4 Jan 2027"],
      "Party on Friday, September 18": ["plan: Party, Fri 18 Sep 2026"],
      "Ordered on April 20 and will arrive on October 3": [
        "date: Mon 20 Apr 2026",
        "date: Sun 3 Oct 2027",
      ],
      "Lunch on Friday was great": ["plan: Lunch, Fri 1 Jan 2027"],
      "Bought tickets for the concert on September 18": [
        "plan: Concert, 18 Sep",
      ],
    },
  ],
  [
    "a day that no longer holds",
    {
      "Dentist moved from Monday to Thursday at 4pm": [
        "plan: Dentist, Thu 7 Jan 2027, 4 pm",
      ],
      "Monday's meeting has been rescheduled for Tuesday": [
        "plan: Meeting, Tue 12 Jan 2027",
      ],
      "Friday's dinner moved from 7pm to 8pm": [
        "plan: Dinner, Fri 8 Jan 2027, 8 pm",
      ],
      "Lunch on Tuesday instead of Monday": ["plan: Lunch, Tue 12 Jan 2027"],
      "The exam was Monday, now Friday": ["plan: Exam, Fri 8 Jan 2027"],
      "Can't do dinner Friday, how about lunch Sunday at 1pm?": [
        "plan: Lunch, Sun 10 Jan 2027, 1 pm",
      ],
      "Yoga on Monday is cancelled": [],
      "Cancel by March 2": ["date: Tue 2 Mar 2027"],
    },
  ],
  [
    "several plans",
    {
      "Lunch Monday at 1pm and dinner Tuesday at 7pm": [
        "plan: Lunch, Mon 11 Jan 2027, 1 pm",
        "plan: Dinner, Tue 12 Jan 2027, 7 pm",
      ],
      "9am yoga, 11am dentist": ["plan: Yoga, 9 am", "plan: Dentist, 11 am"],
      "Dinner Friday or Saturday": [
        "plan: Dinner, Fri 8 Jan 2027",
        "plan: Dinner, Sat 9 Jan 2027",
      ],
    },
  ],
  [
    "ranges and zones",
    {
      "Hotel booked from Jan 20 to Jan 24": [
        "plan: Hotel, Wed 20 Jan 2027 – Sun 24 Jan 2027",
      ],
      "Closed Dec 24 - Jan 2": ["date: Fri 24 Dec 2027 – Sun 2 Jan 2028"],
      "Workshop Monday 3-4pm": ["plan: Workshop, Mon 11 Jan 2027, 3 pm – 4 pm"],
      "Call on Tuesday at 11pm PST": ["plan: Call, Tue 12 Jan 2027, 11 pm PST"],
      "Due 2027-02-01T23:30:00-08:00": [
        "date: Mon 1 Feb 2027, 23:30 UTC-08:00",
      ],
    },
  ],
  [
    "phone numbers",
    {
      "(415) 555-2671 or +44 20 7946 0958": [
        "link: (415) 555-2671",
        "link: +44 20 7946 0958",
      ],
      "Your code is 482913. Not you? Call 4155552671": [
        "code: 482913",
        "link: 4155552671",
      ],
      "Call about order 4155552671, ref 415-555-2671": [],
      "3.1415926535, 4111 1111 1111 1111, 978-3-16-148410-0 and 2125550123": [],
    },
  ],
])("%s", (_, cases) => {
  test.each(Object.entries(cases))("%j holds %j", async (text, finds) => {
    expect(await found(text)).toEqual(finds);
  });
});

test.each([
  "Give $15 today",
  "Open Mon-Fri 9am-5pm",
  "zip code 12345",
  "barcode 12345678",
  "error code 5003",
  "The code was written in 2019",
  "The code costs $1500",
  "482913",
  "To verify, reply YES to 552190",
  "See README.md and main.py, then console.info(user.name)",
  "We left.It rained",
  "5 minutes down the road",
  "A 2 TB Hard Drive",
  "I sat in the sun for 2 days in May",
  "Add 1/2 cup, as in v1.2.3, at main.ts:12:30",
  "Not today, and not at 10:30",
])("%j holds nothing", async (text) => {
  expect(await found(text)).toEqual([]);
});

test("finds are the same wherever they lie in a long text", async () => {
  const note = `Table for four on Friday at 7 pm, 14 Alder Row, Portland, OR 97205. Confirm at example.com/${"r".repeat(300)} with code 482913.`;
  const alone = await scan(note);
  expect(alone.map(({ type }) => type)).toEqual([
    "plan",
    "address",
    "link",
    "code",
  ]);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1_500, max: 2_300 }), async (shift) => {
      expect(
        await scan(`${"".padEnd(shift - 1, "So it goes. ")}\n${note}`),
      ).toEqual(
        alone.map((find) => ({
          ...find,
          start: find.start + shift,
          end: find.end + shift,
        })),
      );
    }),
    { numRuns: 40 },
  );
});

test("a text with thousands of links gives the first 20, each once", async () => {
  const links = Array.from(
    { length: 5_000 },
    (_, page) => `example.com/${page}`,
  );
  const finds = await scan(links.map((link) => `${link} ${link}`).join("\n"));
  expect(finds.map(({ value }) => value)).toEqual(links.slice(0, 20));
});

test.each([
  ["https://example.com/r", "example.com/r", { open: "https://example.com/r" }],
  ["example.com", "example.com", { open: "https://example.com" }],
  ["ada@example.org", "ada@example.org", { open: "mailto:ada@example.org" }],
  ["ftp://example.com", "ftp://example.com", { copy: "ftp://example.com" }],
  ["+44 (0)20 7946 0958", "+44 (0)20 7946 0958", { open: "tel:+442079460958" }],
  ["415.555.2671", "415.555.2671", { open: "tel:4155552671" }],
  ["192.0.2.1", "192.0.2.1", { copy: "192.0.2.1" }],
  ["code 482 913", "482913", { copy: "482913" }],
  ["tomorrow", "Thu 7 Jan 2027", { copy: "Thu 7 Jan 2027" }],
])("the chip for %j", async (text, label, action) => {
  expect((await scan(text)).map(chipOf)).toMatchObject([{ label, action }]);
});
