import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { DraftScreen } from "../components/DraftScreen";
import { useDraft } from "../services/useDraft";

export const EditClipScreen = ({ route }: ScreenProps<"EditClip">) => {
  const { library } = useServices();
  const draft = useDraft(route.params.text, async (text) => {
    const result = await library.editText(route.params.id, text);
    // Another device deleted the clip meanwhile, so what was typed becomes a new one.
    if (result === "gone") await library.saveText(text);

    const outcome = result === "gone" ? "saved" : result;
    const message = t(`clipDetail.editing.${outcome}`);
    return { isDone: outcome === "saved", message };
  });

  return (
    <DraftScreen
      title={t("clipDetail.edit")}
      draft={draft}
      field={{ label: t("clipDetail.text"), multiline: true }}
    />
  );
};
