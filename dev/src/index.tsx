import { registerRootComponent } from "expo";
import { useStore } from "zustand";
import { launch } from "./page/launch";
import { Notice } from "./page/Notice";
import { Palette } from "./page/Palette";
import { Panes } from "./page/Panes";
import "./page/page.css";

const progress = launch();

const DevPage = () => {
  const { device, notice } = useStore(progress);

  return (
    <>
      <Palette />
      {device ? <Panes device={device} /> : notice && <Notice {...notice} />}
    </>
  );
};

registerRootComponent(DevPage);
