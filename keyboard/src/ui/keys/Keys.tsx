import type { Board } from "@jackdaw/keyboard/src/engine/layout/board";
import {
  BOTTOM_MARGIN,
  keyboardHeight,
} from "@jackdaw/keyboard/src/engine/layout/heights";
import { useEffect, useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useModel, useView } from "../context";
import { Boundary } from "../parts/Boundary";
import { Feedback } from "./Feedback";
import { KeyButton } from "./KeyButton";
import { createResponder } from "./responder";

const styles = StyleSheet.create({
  // A phone measures a touch from the innermost view that takes it, so the keys must take none.
  surface: { pointerEvents: Platform.OS === "web" ? "auto" : "box-only" },
  sliding: { opacity: 0.45 },
});

/** The keys fade while the space bar moves the cursor. */
const FadeOnSlide = ({ children }: { children: ReactNode }) => {
  const isSliding = useView(({ look }) => look?.kind === "slide");
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, isSliding && styles.sliding]}
    >
      {children}
    </View>
  );
};

const useHostReports = (board: Board) => {
  const { host } = useModel();
  const top = useView(({ session }) =>
    session ? keyboardHeight(session) - BOTTOM_MARGIN - board.height : 0,
  );

  useEffect(() => host.reportReady(), [host]);
  useEffect(() => {
    const globe = board.keys.find(({ action }) => action === "globe");
    if (!globe) return undefined;
    host.placeGlobeKey({ ...globe.frame, y: top + globe.frame.y });
    return () => host.placeGlobeKey(null);
  }, [host, board, top]);
};

export const Keys = ({ board }: { board: Board }) => {
  const { surface } = useModel();
  const responder = useMemo(() => createResponder(surface), [surface]);
  useHostReports(board);
  // A finger that is down when the keys go is never heard to lift.
  useEffect(() => surface.cancel, [surface]);

  return (
    <View
      {...responder.handlers}
      style={[styles.surface, { height: board.height }]}
    >
      <FadeOnSlide>
        {board.keys.map((placed) => (
          <KeyButton key={placed.id} placed={placed} responder={responder} />
        ))}
      </FadeOnSlide>
      <Boundary>
        <Feedback board={board} />
      </Boundary>
    </View>
  );
};
