import { setTimeout as sleep } from "node:timers/promises";
import { t } from "@jackdaw/common/translations/translate";

const RETRY_MS = 2_000;
const FULL_DISK = /ENOSPC|EDQUOT|disk is full|disk I\/O error/;

/** A history that is there opens on a full disk too. Making or upgrading one has to wait for room. */
export const onceThereIsRoom = async <Result>(
  open: () => Result | Promise<Result>,
) => {
  for (let tries = 1; ; tries += 1) {
    try {
      return await open();
    } catch (error) {
      if (!FULL_DISK.test(String(error))) throw error;
      if (tries === 1) console.error(t("desktop.start.noRoom"));
      await sleep(RETRY_MS);
    }
  }
};
