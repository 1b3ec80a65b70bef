import { device } from "@jackdaw/app/native/modules/device";
import { unescapeText } from "@jackdaw/app/native/modules/device/escapedText";
import { requireNativeView } from "expo";
import type { ViewProps } from "react-native";
import type { PasteControlProps } from "../common/ports/clipboard";
import { incomingFile } from "./incomingFile";

interface NativeProps extends ViewProps {
  labelColor: string;
  fillColor: string;
  onPasted: () => void;
}

const pastedContent = {
  readText: async () => unescapeText(await device.readPastedText()),
  readFiles: async () => (await device.exportPastedFiles()).map(incomingFile),
};

/** Call it on iOS only: Android has no such view. */
export const createPasteControl = () => {
  const PasteControlView = requireNativeView<NativeProps>("JackdawDevice");

  const PasteControl = ({
    onPaste,
    color,
    backgroundColor,
    width,
    height,
  }: PasteControlProps) => (
    <PasteControlView
      labelColor={color}
      fillColor={backgroundColor}
      style={{ width, height }}
      onPasted={() => onPaste(pastedContent)}
    />
  );
  return PasteControl;
};
