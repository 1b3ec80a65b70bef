import type { Handle } from "../ffi";
import { gtk, onSignal } from "./gtk";

const create = gtk<
  (
    title: string,
    parent: null,
    action: number,
    accept: null,
    cancel: null,
  ) => Handle
>("void *gtk_file_chooser_native_new(str, void *, int, str, str)");
const show = gtk<(dialog: Handle) => void>(
  "void gtk_native_dialog_show(void *)",
);
const chosenPath = gtk<(dialog: Handle) => string | null>(
  "str! gtk_file_chooser_get_filename(void *)",
);
const release = gtk<(dialog: Handle) => void>("void g_object_unref(void *)");

const SELECT_FOLDER = 2;
const ACCEPTED = -3;

export const chooseFolder = (title: string) => {
  const dialog = create(title, null, SELECT_FOLDER, null, null);
  return new Promise<string | null>((resolve) => {
    onSignal(dialog, "response", ["int"], (_dialog, response: number) =>
      resolve(response === ACCEPTED ? chosenPath(dialog) : null),
    );
    show(dialog);
  }).finally(() => release(dialog));
};
