// The process that holds the shortcut. It lasts only as long as the one that started it.
import { shortcutSchema } from "@jackdaw/desktop/src/contracts/shortcut";
import { connectToX } from "./connection";
import { grabShortcut } from "./keyGrab";
import type { GrabberNews } from "./shortcut";

/** The longest that typing is held back for the picker. */
const HOLD_MS = 1_500;

const { DISPLAY = "" }: NodeJS.Dict<string> = process.env;
const tell = (news: GrabberNews) => process.send?.(news);

/** Stays until Jackdaw answers, so a Jackdaw that hangs holds the keys back only once. */
let opening: Promise<void> | null = null;

const open = () =>
  (opening ??= new Promise((resolve) => {
    setTimeout(resolve, HOLD_MS);
    process.once("message", () => {
      opening = null;
      resolve();
    });
    tell("pressed");
  }));

process.on("disconnect", () => process.exit());
const shortcut = shortcutSchema.parse(JSON.parse(process.argv[2] ?? ""));
if (await grabShortcut(await connectToX(DISPLAY), shortcut, open))
  tell("grabbed");
else process.exit();
