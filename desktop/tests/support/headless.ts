import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { createBirpc } from "birpc";
import { openDesktop } from "./desktop";

const running = new Set();

afterEach(async () => {
  for (const desktop of running) await desktop.stop();
});

/** The program without its page. `ask` makes the page's requests. */
export const openHeadless = async ({
  folder = scratchFolder(),
  ...options
} = {}) => {
  let ask;
  const connect = async (_html, channel) => {
    ask = createBirpc(
      {},
      { ...channel, serialize: JSON.stringify, deserialize: JSON.parse },
    );
  };
  const base = await openDesktop(folder, connect, options);
  const rows = async () => (await ask.list({ search: "", limit: 500 })).rows;

  const desktop = {
    ...base,
    folder,
    ask,
    rows,
    previews: async () => (await rows()).map(({ preview }) => preview),
    stop: () => running.delete(desktop) && base.stop(),
  };
  running.add(desktop);
  return desktop;
};
