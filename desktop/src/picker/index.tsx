import { createRoot } from "react-dom/client";
import { Picker } from "./Picker";
import { followMain } from "./state/follow";

// The web view's own menu, and a dropped file, could each take it away from this page.
for (const name of ["contextmenu", "dragover", "drop"])
  addEventListener(name, (event) => event.preventDefault());

followMain();
createRoot(document.body.appendChild(document.createElement("main"))).render(
  <Picker />,
);
