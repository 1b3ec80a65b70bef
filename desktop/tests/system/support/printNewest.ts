// Usage: printNewest DATA_FOLDER. Starts Jackdaw without a window, and prints its newest clip.
import { join } from "node:path";
import { claimInstance } from "@jackdaw/desktop/src/main/instance";
import { openDesktop } from "@jackdaw/desktop/tests/support/desktop";

const folder = process.argv[2];
claimInstance(join(folder, "instance"));
void openDesktop(folder, async () => undefined)
  .then(({ history }) => history.core.list({ search: "", limit: 1 }))
  .then(({ rows }) => console.log(rows[0].preview));
