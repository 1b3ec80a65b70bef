import {
  CloudError,
  type CloudPlace,
  type CloudTrouble,
} from "@jackdaw/common/sync/cloudPlace";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Folder, Network } from "@jackdaw/common/system/ports";
import { createStore, type StoreApi } from "zustand/vanilla";

type CloudState =
  "working" | "slow" | "unreachable" | "refusing" | "full" | "signedOut";

/** How long a slow cloud takes over each call. */
export const SLOW_CALL_MS = 3_000;

const TROUBLES: Partial<Record<CloudState, CloudTrouble>> = {
  unreachable: "unreachable",
  refusing: "refused",
  signedOut: "refused",
};

export const workingCloud: { state: CloudState } = { state: "working" };

/** One user's cloud drive, which any number of devices can share. */
export const createFakeCloud = ({
  files,
  clock,
  controls = createStore(() => workingCloud),
}: {
  files: Folder;
  clock: Clock;
  controls?: StoreApi<typeof workingCloud>;
}) => {
  const state = () => controls.getState().state;

  const folderFor = (network: Network): Folder => {
    const reach = async <Result>(call: () => Promise<Result>) => {
      if (state() === "slow")
        await new Promise<void>((done) => clock.after(SLOW_CALL_MS, done));
      const trouble = network.isOnline() ? TROUBLES[state()] : "unreachable";
      if (trouble) throw new CloudError(trouble);
      return call();
    };

    return {
      list: () => reach(files.list),
      read: (name) => reach(() => files.read(name)),
      write: (name, content) =>
        reach(() => {
          if (state() === "full") throw new CloudError("full");
          return files.write(name, content);
        }),
      remove: (name) => reach(() => files.remove(name)),
    };
  };

  const placeFor = (
    network: Network,
    kind: CloudPlace["kind"],
  ): CloudPlace => ({
    kind,
    open: () =>
      Promise.resolve(
        state() === "signedOut"
          ? null
          : {
              ...folderFor(network),
              label: kind === "folder" ? "Clips" : undefined,
            },
      ),
    connect: () => {
      if (state() === "signedOut") controls.setState({ state: "working" });
      return Promise.resolve(true);
    },
  });

  const wipe = async () => {
    await Promise.all((await files.list()).map((name) => files.remove(name)));
  };

  return { controls, placeFor, wipe };
};

/** A chosen folder that is always in reach. */
export const folderPlace = (folder: Folder): CloudPlace => ({
  kind: "folder",
  open: () => Promise.resolve(folder),
  connect: () => Promise.resolve(true),
});
