import * as z from "zod/mini";

const MODIFIERS = ["Ctrl", "Alt", "Shift", "Meta"] as const;
type Modifier = (typeof MODIFIERS)[number];

export const shortcutSchema = z
  .object({
    modifiers: z.array(z.enum(MODIFIERS)),
    key: z.string().check(z.regex(/^(?:[A-Z\d]|F[1-9]|F1[0-2]|Space)$/)),
  })
  .check(
    // With less, it would take a key such as Ctrl+V or Shift+Space away from every other app.
    z.refine(({ modifiers, key }) =>
      key.length === 1
        ? modifiers.length >= 2
        : modifiers.some((modifier) => modifier !== "Shift"),
    ),
  );

export type Shortcut = z.infer<typeof shortcutSchema>;

const META_NAMES = { linux: "Super", macos: "Cmd", windows: "Win" };

export type System = keyof typeof META_NAMES;

/** On Windows Ctrl+Alt is AltGr, with which V types "@" on several layouts. Office has it too. */
export const defaultShortcut = (system: System): Shortcut => ({
  modifiers: system === "windows" ? ["Meta", "Alt"] : ["Ctrl", "Alt"],
  key: "V",
});

export const modifierName = (modifier: Modifier, system: System) =>
  modifier === "Meta" ? META_NAMES[system] : modifier;

export const shortcutLabel = ({ modifiers, key }: Shortcut, system: System) =>
  [...modifiers.map((held) => modifierName(held, system)), key].join("+");

/** The shortcut's modifiers in one system's bits. */
export const modifierMask = (
  { modifiers }: Shortcut,
  bits: Record<Modifier, number>,
) => modifiers.reduce((mask, modifier) => mask | bits[modifier], 0);
