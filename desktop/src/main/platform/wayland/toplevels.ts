import { waitUntil } from "../waitUntil";
import type { Wayland } from "./connection";

const MANAGER = { onToplevel: 0 };
const HANDLE = { activate: 4, destroy: 7, onAppId: 1, onState: 4, onClosed: 6 };
const ACTIVATED = 2;

export interface Toplevel {
  id: number;
  app?: string;
  hasFocus?: boolean;
}

export type Toplevels = ReturnType<typeof followToplevels>;

/** Every app's windows. It knows of none where the compositor does not tell, as KWin does not. */
export const followToplevels = (wayland: Wayland) => {
  const windows = new Set<Toplevel>();

  const follow = (id: number) => {
    const window: Toplevel = { id };
    windows.add(window);
    wayland.listenTo(id, {
      [HANDLE.onAppId]: ({ string }) => (window.app = string()),
      [HANDLE.onState]: ({ numbers }) =>
        (window.hasFocus = numbers().includes(ACTIVATED)),
      [HANDLE.onClosed]: () => {
        windows.delete(window);
        wayland.send(id, HANDLE.destroy);
      },
    });
  };
  wayland.bind("zwlr_foreign_toplevel_manager_v1", 1, {
    [MANAGER.onToplevel]: ({ number }) => follow(number()),
  });

  return {
    focused: () => [...windows].find(({ hasFocus }) => hasFocus),
    ofApp: (name: string) => [...windows].find(({ app }) => app === name),
    isOpen: (window: Toplevel) => windows.has(window),
    /** Gives a window the keyboard. False if it is gone. */
    activate: async (window: Toplevel) => {
      if (!windows.has(window)) return false;
      wayland.send(window.id, HANDLE.activate, [wayland.seat]);
      return waitUntil(() => window.hasFocus === true);
    },
  };
};
