import type { Links } from "@jackdaw/app/src/common/ports/system";
import { createMailbox } from "./mailbox";

export const createLinks = () => {
  const { listen, send } = createMailbox<string>();
  const links: Links = {
    open: (url) => Promise.resolve(void open(url, "_blank", "noreferrer")),
    onIncoming: listen,
  };
  return { ...links, send };
};
