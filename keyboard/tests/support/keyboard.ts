import { setImmediate } from "node:timers/promises";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createFakePhone } from "@jackdaw/dev/src/fakes/fakePhone";
import { createHands } from "@jackdaw/dev/src/samples/hands";
import { createKeyboard } from "@jackdaw/keyboard/src/state/createKeyboard";
import { trayOf } from "@jackdaw/keyboard/src/state/view";

/** A fake phone whose host records its calls. */
export const createSpiedPhone = (options) => {
  const phone = createFakePhone(options);
  for (const [name, part] of Object.entries(phone.host))
    if (typeof part === "function") jest.spyOn(phone.host, name);
  return phone;
};

/**
 * The whole keyboard but its drawing, open on a fake phone. Capitals are off unless the traits ask
 * for them. `alter` can wrap or break the host.
 */
export const openKeyboard = async ({
  settings = {},
  alter = (host) => host,
  width = 390,
  platform,
  reporting,
  text,
  ...session
} = {}) => {
  const phone = createSpiedPhone({ platform, reporting, text });
  await settingsFile.write(phone.host.handoff, {
    ...defaultSettings,
    androidFullAccess: true,
    ...settings,
  });

  const host = alter(phone.host);
  const model = createKeyboard(host);
  const stop = model.start();
  model.view.setState({ width });

  /** Lets the promises and due timers run out. */
  const settle = async (ms = 0) => {
    await setImmediate();
    phone.clock.advance(ms);
    await setImmediate();
  };
  const reopen = (facts = {}) => {
    phone.hide();
    phone.show({ ...session, ...facts });
    return settle();
  };
  await reopen();

  const state = model.view.getState;
  const suggestions = () => state().offer.suggestions ?? [];
  return {
    ...model,
    ...phone,
    ...createHands(model, phone.clock),
    stop,
    settle,
    reopen,
    state,
    suggestions,
    words: () => suggestions().map(({ word }) => word),
    tray: () => trayOf(state())?.getState(),
  };
};
