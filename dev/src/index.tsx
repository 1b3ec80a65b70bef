import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { themeCss } from "@jackdaw/common/theme/css";
import { registerRootComponent } from "expo";
import { useStore } from "zustand";
import { launch, type NoticeText } from "./page/launch";
import { Panes } from "./page/Panes";
import "./page/page.css";

const Notice = ({ title, detail }: NoticeText) => (
  <main className="notice">
    <Mark size={72} />
    <h1>{title}</h1>
    <p role="status">{detail}</p>
  </main>
);

const progress = launch();

const DevPage = () => {
  const { device, notice } = useStore(progress);

  return (
    <>
      <style>{themeCss}</style>
      {device ? <Panes device={device} /> : notice && <Notice {...notice} />}
    </>
  );
};

registerRootComponent(DevPage);
