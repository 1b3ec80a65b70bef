import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useOfferPro } from "@jackdaw/app/src/common/hooks/useOfferPro";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import type { Capture, CaptureResult } from "@jackdaw/common/capture/capture";
import type { Share } from "@jackdaw/common/capture/share";
import { t } from "@jackdaw/common/translations/translate";

/** The ways to save a clip. Each tells the user how it went. */
export const useSaving = (onSaved: () => void) => {
  const { capture, shareCapture, library, haptic, ports } = useServices();
  const { show, attempt } = useToasts();
  const isPro = useIsPro();
  const offerPro = useOfferPro();

  const report = (
    { outcome, copy, finish }: CaptureResult,
    route: Pick<Capture, "saveAnyway"> = capture,
  ) => {
    if (outcome === "needsPro") {
      offerPro("files", () =>
        attempt(async () => {
          for (const result of (await finish?.()) ?? []) report(result);
        }, t("capture.outcome.failed")),
      );
      return;
    }
    if (outcome === "saved") {
      haptic();
      onSaved();
    }

    const saveAnyway = copy && {
      label: t("capture.saveAnyway"),
      onPress: () => void route.saveAnyway(copy).then(report),
    };
    show(
      t(`capture.outcome.${outcome}`),
      outcome === "likelySecret" ? saveAnyway : undefined,
    );
  };

  const addFile = async () => {
    const file = await ports.documents.pick();
    if (file) report({ outcome: await library.saveFile(file) });
  };

  return {
    paste: (...content: Parameters<Capture["save"]>) =>
      void capture.save(...content).then(report),
    saveShare: async (share: Share) => {
      for (const result of await shareCapture.save(share))
        report(result, shareCapture);
    },
    addFile: () =>
      isPro
        ? attempt(addFile, t("capture.outcome.failed"))
        : report({ outcome: "needsPro" }),
  };
};
