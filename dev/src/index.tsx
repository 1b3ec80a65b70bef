import { themeCss } from "@jackdaw/common/theme/css";
import { registerRootComponent } from "expo";
import { useStore } from "zustand";
import { launch } from "./page/launch";
import { Notice } from "./page/Notice";
import { Panes } from "./page/Panes";
import "./page/page.css";

const progress = launch();

const DevPage = () => {
  const { device, notice } = useStore(progress);

  return (
    <>
      <style>{themeCss}</style>
      {device ? (
        <Panes device={device} />
      ) : (
        notice && (
          <main className="notice">
            <Notice {...notice} />
          </main>
        )
      )}
    </>
  );
};

registerRootComponent(DevPage);
