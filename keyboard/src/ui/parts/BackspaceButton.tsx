import { t } from "@jackdaw/common/translations/translate";
import { repeatWhileHeld } from "@jackdaw/keyboard/src/engine/touch/repeat";
import { useEffect, useState } from "react";
import { useModel } from "../context";
import { allowDoubleTap } from "../touch/DoubleTapGuard";
import { Pill, type PillProps } from "./Pill";

/** Backspace for the panels that hide the keys. */
export const BackspaceButton = (props: PillProps) => {
  const { host, keys } = useModel();
  const [isHeld, setHeld] = useState(false);
  useEffect(
    () => (isHeld ? repeatWhileHeld(host.clock, keys.backspace) : undefined),
    [isHeld, host, keys],
  );

  return (
    <Pill
      {...props}
      {...allowDoubleTap}
      icon="backspace"
      aria-label={t("keyboard.key.backspace")}
      onPress={keys.backspace}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
};
