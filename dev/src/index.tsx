import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { palettes } from "@jackdaw/common/theme/palette";
import { registerRootComponent } from "expo";
import { useStore } from "zustand";
import { launch, type NoticeText } from "./page/launch";
import { Panes } from "./page/Panes";
import "./page/page.css";

const variables = (scheme: keyof typeof palettes) => {
  const colors = Object.entries(palettes[scheme]).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  return `@media (prefers-color-scheme: ${scheme}) { :root { ${colors.join(" ")} } }`;
};

/** Hands the product's colours to the page's style sheets. */
const Palette = () => <style>{variables("light") + variables("dark")}</style>;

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
      <Palette />
      {device ? <Panes device={device} /> : notice && <Notice {...notice} />}
    </>
  );
};

registerRootComponent(DevPage);
