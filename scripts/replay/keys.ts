// Plays whole lines of taps and swipes on the phone keyboard, as fingers on its keys.
import { setImmediate } from "node:timers/promises";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createFakePhone } from "@jackdaw/dev/src/fakes/fakePhone";
import { createHands } from "@jackdaw/dev/src/samples/hands";
import { createKeyboard } from "@jackdaw/keyboard/src/state/createKeyboard";
import * as z from "zod/mini";
import { readJsonLines } from "../jsonLines";
import { PHONE_WIDTH } from "./tapping";

const row = z.object({ keys: z.string() });

/** The text that a new user's keys leave in an empty field for sentences. */
const play = async (keys: string, adaptive: boolean) => {
  const phone = createFakePhone();
  await settingsFile.write(phone.host.handoff, {
    ...defaultSettings,
    adaptive,
  });
  const keyboard = createKeyboard(phone.host);
  const hands = createHands(keyboard, phone.clock);
  const stop = keyboard.start();
  keyboard.view.setState({ width: PHONE_WIDTH });
  phone.show({ traits: { capitalization: "sentences" } });
  await setImmediate();

  hands.type(keys);
  stop();
  return phone.text().replace(/ +$/, "");
};

export const replayKeys = async (path: string, adaptive: boolean) => {
  for (const { keys } of readJsonLines(path, row))
    console.log(JSON.stringify([await play(keys, adaptive)]));
};
