import { CloudError, type CloudFolder, type CloudPlace } from "./cloudPlace";

/** Opens a place whose calls all reject once the signal fires, so that stopping never waits for a network. */
export const openInterruptible = async (
  place: CloudPlace,
  signal: AbortSignal,
): Promise<CloudFolder | null> => {
  const guard =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) =>
      new Promise<Result>((resolve, reject) => {
        const interrupt = () => reject(new CloudError("unreachable"));
        if (signal.aborted) {
          interrupt();
          return;
        }

        signal.addEventListener("abort", interrupt);
        void call(...args)
          .then(resolve, reject)
          .finally(() => signal.removeEventListener("abort", interrupt));
      });

  const folder = await guard(place.open)();
  return (
    folder && {
      label: folder.label,
      list: guard(folder.list),
      read: guard(folder.read),
      write: guard(folder.write),
      remove: guard(folder.remove),
    }
  );
};
