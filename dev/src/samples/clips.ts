import { capitalize } from "@jackdaw/keyboard/src/engine/language/spelling";
import { createDice, type Dice } from "./dice";

const list = (items: string) => items.split("|");

const DAYS = list("Monday|Tuesday|Wednesday|Thursday|Friday|Saturday|Sunday");
const OUTINGS = list("Dinner|Lunch|Coffee|Breakfast|Drinks|Meeting|Brunch");
const VENUES = list(
  "Café Lumière|the market hall|Trattoria Verde|the harbour|Gasthaus zur Straße|the old library",
);
const STREETS = list("Row|Street|Avenue|Lane|Road|Drive");
const TOWNS = list(
  "Portland, OR 97205|Madison, WI 53703|Austin, TX 78701|Boulder, CO 80302",
);
const FOODS = list(
  "lemon tart|crème brûlée|green tea|oat milk|rye bread|miso soup|jalapeños|plum jam|basil|smoked tofu",
);
const THINGS = list(
  "invoice|ticket|draft|lease|timetable|budget|receipt|playlist|floor plan|quote|warranty|agenda|spare key|parcel|report",
);
const VERBS = list(
  "check|send|print|sign|collect|review|renew|cancel|forward|update|scan|confirm",
);
const WHENS = list(
  "before noon|after the call|when you get in|by the weekend|if there is time|on the way home",
);
const SITES = list(
  "example.com|example.org|docs.example.net|shop.example.com|maps.example.org",
);
const ABROAD = list(
  "明日は東京で会議|Привет, встречаемся у вокзала|Pociąg do Łodzi, peron|Καλημέρα, δωμάτιο|내일 서울에서 만나요|رقم الحجز|Running late 🚲 see you in",
);
const SYLLABLES = list(
  "al|der|bri|mor|ven|ash|tor|lin|wick|ham|ford|sel|kir|by|dun|el|mar|ton|os|ley|fen|gar|holt|ing|quar|ry|stan|thorp|ul|wyn|zen|pre|cot|nor|bex|jar",
);

const several = (count: number, make: () => string) =>
  Array.from({ length: count }, make);
const slug = (text: string) => text.toLowerCase().replaceAll(" ", "-");

/** Made-up place names give a history the long tail of rare words that real ones have. */
const place = ({ between, pick }: Dice) =>
  capitalize(several(between(2, 3), () => pick(SYLLABLES)).join(""));

const errand = (dice: Dice) =>
  `${capitalize(dice.pick(VERBS))} the ${place(dice)} ${dice.pick(THINGS)} ${dice.pick(WHENS)}.`;

const paragraph = (dice: Dice, sentences: number) =>
  several(sentences, () => errand(dice)).join(" ");

const EVERYDAY: ((dice: Dice) => string)[] = [
  errand,
  (dice) => paragraph(dice, dice.between(2, 20)),
  ({ between, pick }) =>
    `${pick(OUTINGS)} at ${pick(VENUES)}, ${pick(DAYS)} at ${between(1, 11)}:${pick(["00", "15", "30", "45"])}`,
  (dice) =>
    `${dice.between(1, 999)} ${place(dice)} ${dice.pick(STREETS)}, ${dice.pick(TOWNS)}`,
  ({ between }) =>
    `Your code is ${between(100_000, 999_999)}. It expires in 10 minutes.`,
  ({ between }) => `PKG-${between(1000, 9999)}-${between(1000, 9999)}`,
  (dice) =>
    `https://${dice.pick(SITES)}/${slug(place(dice))}/${slug(dice.pick(THINGS))}`,
  (dice) =>
    `https://${dice.pick(SITES)}/recipes/${encodeURI(slug(dice.pick(FOODS)))}?id=${dice.between(1, 99_999)}`,
  ({ between, pick }) =>
    several(between(3, 7), () => `- ${between(1, 4)} × ${pick(FOODS)}`).join(
      "\n",
    ),
  (dice) =>
    `git log --since="${dice.between(2, 30)} days ago" -- src/${slug(place(dice))}.ts`,
  (dice) => `bookings@${slug(place(dice))}.example`,
  ({ between, pick }) => `${pick(ABROAD)} ${between(1, 999)}`,
];

/** One clip in this many is a document of up to 80 KB. */
const DOCUMENT_EVERY = 500;

/** Distinct, varied texts such as people copy. The same seed gives the same texts. */
export const sampleTexts = (count: number, seed = 1) => {
  const dice = createDice(seed);
  const texts = new Set<string>();
  while (texts.size < count) {
    const isDocument = (texts.size + 1) % DOCUMENT_EVERY === 0;
    texts.add(
      isDocument
        ? paragraph(dice, dice.between(100, 2000))
        : dice.pick(EVERYDAY)(dice),
    );
  }
  return [...texts];
};
