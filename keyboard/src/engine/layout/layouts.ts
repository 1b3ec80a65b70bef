import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import {
  characters,
  command,
  minor,
  spaceRow,
  turnTo,
  widthOf,
  type Page,
  type Row,
} from "./key";

interface LayoutChoice {
  page: Page;
  kind: FieldTraits["kind"];
  isTablet: boolean;
  needsGlobeKey: boolean;
  needsHideKey: boolean;
}

type ThreeRows = readonly [string, string, string];

const PHONE_PAGES: Record<Page, ThreeRows> = {
  letters: ["qwertyuiop", "asdfghjkl", "zxcvbnm"],
  numbers: ["1234567890", '-/:;()$&@"', ".,?!'"],
  symbols: ["[]{}#%^*+=", "_\\|~<>€£¥•", "`°…–§"],
};

const TABLET_PAGES: Record<Page, ThreeRows> = {
  letters: ["qwertyuiop", "asdfghjkl", "zxcvbnm,.'"],
  numbers: ["1234567890", "@#$&*()'\"", "%-+=/;:,.?"],
  symbols: ["[]{}<>^~`°", "€£¥¢_\\|•§", "…–—«»©®¡¿!"],
};

const FLICKS: ThreeRows = ["1234567890", "@#$&*()_~", '%-+=/;:!?"'];

/** The character that each kind of address needs at hand. */
const ADDRESS_MARKS: Partial<Record<FieldTraits["kind"], string>> = {
  email: "@",
  url: "/",
};

const modifier = (page: Page) =>
  page === "letters"
    ? command("shift", 1.5)
    : turnTo(page === "numbers" ? "symbols" : "numbers", 1.5);

const switches = ({ page, needsGlobeKey }: LayoutChoice) => [
  turnTo(page === "letters" ? "numbers" : "letters", 1.25),
  ...(needsGlobeKey ? [command("globe", 1.25)] : []),
];

const EMOJI = command("emoji", 1.25);

const hideKey = ({ needsHideKey }: LayoutChoice, width: number) =>
  needsHideKey ? [command("hide", width)] : [];

const phone = (choice: LayoutChoice): Row[] => {
  const [top, middle, bottom] = PHONE_PAGES[choice.page];
  // The comma gives way to the globe key, so that the space bar stays wide.
  const mark =
    ADDRESS_MARKS[choice.kind] ?? (choice.needsGlobeKey ? null : ",");

  return [
    { keys: characters(top) },
    { indent: (top.length - middle.length) / 2, keys: characters(middle) },
    {
      keys: [
        modifier(choice.page),
        ...characters(bottom, { width: 7 / bottom.length }),
        command("backspace", 1.5),
      ],
    },
    choice.page === "letters"
      ? spaceRow(
          10,
          [...switches(choice), EMOJI, ...(mark ? [minor(mark)] : [])],
          [minor("."), command("return", 1.5)],
        )
      : spaceRow(10, [...switches(choice), EMOJI], [command("return", 1.5)]),
  ];
};

const tablet = (choice: LayoutChoice): Row[] => {
  const isLetters = choice.page === "letters";
  const row = (index: 0 | 1 | 2) =>
    characters(TABLET_PAGES[choice.page][index], {
      flicks: isLetters ? FLICKS[index] : "",
    });
  const mark = isLetters && ADDRESS_MARKS[choice.kind];

  return [
    { keys: [...row(0), command("backspace", 1.5)] },
    { indent: 0.5, keys: [...row(1), command("return", 2)] },
    { keys: [modifier(choice.page), ...row(2)] },
    spaceRow(11.5, switches(choice), [
      ...(mark ? [minor(mark), minor(".com", 1.5)] : []),
      EMOJI,
      ...hideKey(choice, 1.25),
    ]),
  ];
};

const numberPad = (choice: LayoutChoice): Row[] => {
  const { kind, needsGlobeKey } = choice;
  const hide = hideKey(choice, 0.5);
  const [sign, left, right] =
    kind === "phone" ? (["+", "*", "#"] as const) : (["-", ",", "."] as const);

  return [
    [...characters("123"), minor(sign)],
    [...characters("456"), command(needsGlobeKey ? "globe" : "space")],
    [...characters("789"), command("backspace")],
    [
      minor(left),
      ...characters("0"),
      minor(right),
      command("return", 1 - widthOf(hide)),
      ...hide,
    ],
  ].map((keys) => ({ keys }));
};

export const layoutFor = (choice: LayoutChoice): Row[] => {
  if (choice.kind === "number" || choice.kind === "phone")
    return numberPad(choice);
  return choice.isTablet ? tablet(choice) : phone(choice);
};
