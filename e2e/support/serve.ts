import { servePage } from "@jackdaw/dev/scripts/page";

/** Workers read the configuration afresh, and so find the address that is set here. */
export default async () => {
  const { url, close } = await servePage();
  process.env.PAGE_URL = url;
  return close;
};
