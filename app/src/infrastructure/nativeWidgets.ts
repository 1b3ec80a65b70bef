import { Platform } from "react-native";
import { widgets } from "@jackdaw/app/native/modules/widgets";
import type { Widgets } from "../common/ports/system";

export const nativeWidgets: Widgets = {
  showInsights: ({ day, words, wordsPerMinute }) =>
    widgets.showInsights(
      day,
      words.toLocaleString(),
      wordsPerMinute?.toFixed() ?? "–",
    ),
  setLiveActivity:
    Platform.OS === "ios" ? (isOn) => widgets.setLiveActivity(isOn) : undefined,
};
