import { t } from "@jackdaw/common/translations/translate";
import { library } from "../ffi";

export const requireWebKit = () => {
  try {
    library("libwebkit2gtk-4.1.so.0");
  } catch (cause) {
    throw new Error(t("desktop.start.noWebKit"), { cause });
  }
};
