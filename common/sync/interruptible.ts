import { createSignal } from "../system/signal";
import { CloudError, type CloudPlace } from "./cloudPlace";

/** Makes every call to a place reject once the signal fires, so that stopping never waits for a network. */
export const interruptible = (
  open: CloudPlace["open"],
  signal: AbortSignal,
): CloudPlace["open"] => {
  const aborted = createSignal();
  signal.addEventListener("abort", () => aborted.emit(), { once: true });

  const guard =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) =>
      new Promise<Result>((resolve, reject) => {
        if (signal.aborted) throw new CloudError("unreachable");

        const release = aborted.subscribe(() =>
          reject(new CloudError("unreachable")),
        );
        void call(...args)
          .then(resolve, reject)
          .finally(release);
      });

  return async () => {
    const folder = await guard(open)();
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
};
